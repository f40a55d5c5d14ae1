- minLevel: 1
  sentences:
    poisson: Le pêcheur a attrapé un _ avec sa ligne.
    poison: La sorcière verse une goutte de _ dans le verre.
  explanation: Le poisson nage ; le poison rend très malade.
- minLevel: 1
  sentences:
    dessert: La mousse au chocolat est mon _ préféré.
    désert: Les chameaux traversent le _.
  explanation: Le dessert se mange ; le désert est un lieu très sec.
- minLevel: 1
  sentences:
    coussin: Ce _ est rempli de plumes.
    cousin: Le fils de ma tante est mon _.
  explanation: Le coussin est moelleux ; le cousin est de la famille.
- minLevel: 1
  sentences:
    bouée: Pour flotter dans l'eau, Léa met sa _.
    buée: Après la douche, le miroir est couvert de _.
  explanation: La bouée fait flotter ; la buée se dépose sur les vitres.
- minLevel: 1
  sentences:
    chapeau: Mets ton _ sur ta tête.
    château: Le roi habite dans un _.
  explanation: Le chapeau couvre la tête ; le château est une très grande maison.
- minLevel: 1
  sentences:
    cheval: Le _ galope dans le pré.
    cheveu: Papa a trouvé un _ blanc sur sa tête.
  explanation: Le cheval est un animal ; le cheveu pousse sur la tête.
- minLevel: 1
  sentences:
    gâteau: Je souffle les bougies de mon _.
    râteau: Le jardinier ramasse les feuilles avec un _.
  explanation: Le gâteau se mange ; le râteau est un outil de jardin.
- minLevel: 1
  sentences:
    poule: La _ a pondu un œuf.
    boule: Tom lance une _ de neige.
  explanation: La poule est un oiseau ; la boule est un objet tout rond.
- minLevel: 1
  sentences:
    vent: Le _ fait tourner les ailes du moulin.
    banc: Mamie s'assoit sur un _ du parc.
  explanation: Le vent souffle ; le banc sert à s'asseoir.
- minLevel: 1
  sentences:
    mer: Les bateaux naviguent sur la _.
    mère: Le chaton tète sa _.
  explanation: La mer est de l'eau salée ; la mère est la maman.
- minLevel: 1
  sentences:
    verre: Je bois un _ de lait.
    ver: L'oiseau avale un _ qui se tortille.
  explanation: Le verre sert à boire ; le ver est un petit animal mou.
- minLevel: 1
  sentences:
    pain: Le boulanger sort le _ du four.
    pin: L'écureuil grimpe en haut du _.
  explanation: Le pain se mange ; le pin est un arbre.
- minLevel: 1
  sentences:
    tante: La sœur de papa est ma _.
    tente: Au camping, nous dormons sous une _.
  explanation: La tante est de la famille ; la tente est un abri de toile.
- minLevel: 1
  sentences:
    faim: Mon ventre gargouille, j'ai une _ de loup.
    fin: Je me suis endormi avant la _ du film.
  explanation: La faim donne envie de manger ; la fin arrive quand tout est terminé.
- minLevel: 1
  sentences:
    conte: Le Petit Poucet est un _.
    compte: Il manque une bille, le _ n'est pas bon.
  explanation: Le conte est une histoire ; le compte est un calcul.
- minLevel: 1
  sentences:
    chant: J'écoute le _ du rossignol.
    champ: Le tracteur laboure le _.
  explanation: Le chant s'écoute ; le champ se cultive.
- minLevel: 1
  sentences:
    cane: La _ nage avec ses petits.
    canne: Papi marche en s'appuyant sur sa _.
  explanation: La cane est la femelle du canard ; la canne est un bâton.
- minLevel: 1
  sentences:
    roue: Une _ de mon vélo est crevée.
    rue: Regarde bien avant de traverser la _.
  explanation: La roue tourne ; la rue passe entre les maisons.
- minLevel: 1
  sentences:
    bouche: Ouvre la _, dit le dentiste.
    mouche: Une _ vole autour du fromage.
  explanation: La bouche sert à manger et à parler ; la mouche est un insecte.
- minLevel: 1
  sentences:
    casser: Ne lâche pas ce vase, tu vas le _ en mille morceaux.
    cacher: Pour que personne ne trouve le trésor, il faut le _.
  explanation: Casser, c'est mettre en morceaux ; cacher, c'est mettre hors de vue.
- minLevel: 1
  sentences:
    prêter: Je veux bien te _ mon stylo si tu me le rends.
    emprunter: Je n'ai pas de gomme, puis-je _ la tienne ?
  explanation: On prête ce qui est à soi ; on emprunte ce qui est à un autre.
- minLevel: 2
  sentences:
    amande: L'écureuil grignote une _.
    amende: Le conducteur mal garé doit payer une _.
  explanation: L'amande est un fruit sec ; l'amende est une somme due pour une faute.
- minLevel: 2
  sentences:
    ancre: Le capitaine jette l'_ pour immobiliser le navire.
    encre: Mon stylo n'a plus d'_.
  explanation: L'ancre retient un bateau ; l'encre sert à écrire.
- minLevel: 2
  sentences:
    seau: Elle remonte du puits un _ d'eau.
    sceau: Le roi imprime son _ dans la cire.
  explanation: Le seau est un récipient ; le sceau est un cachet officiel.
- minLevel: 2
  sentences:
    voie: Le train entre en gare sur la _ numéro deux.
    voix: Ce chanteur a une _ très grave.
  explanation: La voie est un chemin ; la voix sort de la gorge.
- minLevel: 2
  sentences:
    chœur: Quarante chanteurs forment le _ de l'opéra.
    cœur: Après la course, mon _ bat très vite.
  explanation: Le chœur est un groupe de chanteurs ; le cœur est un organe.
- minLevel: 2
  sentences:
    date: Écris la _ du jour en haut de la page.
    datte: La _ est le fruit d'un palmier.
  explanation: La date indique le jour ; la datte se mange.
- minLevel: 2
  sentences:
    pâte: Étale la _ à tarte avec un rouleau.
    patte: Le chien boite, il s'est blessé à la _.
  explanation: La pâte se pétrit ; la patte est le membre d'un animal.
- minLevel: 2
  sentences:
    tache: Il y a une _ de sauce sur ta chemise.
    tâche: Ranger le grenier est une _ fatigante.
  explanation: La tache salit ; la tâche est un travail à faire.
- minLevel: 2
  sentences:
    repaire: Les brigands se cachent dans leur _.
    repère: Le clocher nous sert de point de _.
  explanation: Le repaire est un refuge ; le repère aide à se situer.
- minLevel: 2
  sentences:
    pause: Fatigués, les ouvriers font une _ de dix minutes.
    pose: La _ du carrelage a pris deux jours.
  explanation: La pause est un arrêt ; la pose est l'action de mettre en place.
- minLevel: 2
  sentences:
    signe: Le chef de gare fait un _ de la main.
    cygne: Un _ au long cou glisse sur le lac.
  explanation: Le signe est un geste ou une marque ; le cygne est un oiseau.
- minLevel: 2
  sentences:
    hôtel: Nous avons réservé une chambre à l'_.
    autel: Le prêtre pose le calice sur l'_.
  explanation: L'hôtel loge les voyageurs ; l'autel est une table sacrée.
- minLevel: 2
  sentences:
    fleuve: Tout _ se jette par définition dans la mer.
    affluent: Tout _ se jette par définition dans un autre cours d'eau.
  explanation: Le fleuve finit dans la mer ; l'affluent grossit un autre cours d'eau.
- minLevel: 2
  sentences:
    chameau: Avec ses deux bosses, le _ vit en Asie.
    dromadaire: Le _ n'a qu'une seule bosse.
  explanation: Le chameau a deux bosses ; le dromadaire n'en a qu'une.
- minLevel: 2
  sentences:
    stalactite: Une _ pend du plafond de la grotte.
    stalagmite: Une _ s'élève du sol de la grotte.
  explanation: La stalactite descend de la voûte ; la stalagmite monte du sol.
- minLevel: 2
  sentences:
    horizontal: La surface d'un lac calme forme un plan _.
    vertical: Un fil à plomb est toujours _.
  explanation: Ce qui est horizontal est couché ; ce qui est vertical est debout.
- minLevel: 2
  sentences:
    herbivore: La vache, qui broute, est un animal _.
    carnivore: Le lion, qui chasse, est un animal _.
  explanation: Un herbivore mange des plantes ; un carnivore mange de la viande.
- minLevel: 2
  sentences:
    attention: Écoute la consigne avec _.
    intention: Mon _ était de te faire plaisir.
  explanation: L'attention est la concentration ; l'intention est ce qu'on veut faire.
- minLevel: 2
  sentences:
    allumer: Il fait noir, peux-tu _ la lampe ?
    éclairer: Une seule bougie suffit à _ le visage du dormeur.
  explanation: Allumer, c'est mettre en marche ; éclairer, c'est répandre de la lumière sur quelque chose.
- minLevel: 2
  sentences:
    entendre: Ce vieux chien est sourd, il ne peut plus rien _.
    écouter: Il est impoli d'_ aux portes.
  explanation: On entend sans le vouloir ; on écoute en faisant attention.
- minLevel: 2
  sentences:
    quotidien: Un journal _ paraît tous les jours.
    hebdomadaire: Un journal _ paraît une fois par semaine.
  explanation: Quotidien veut dire de chaque jour ; hebdomadaire, de chaque semaine.
- minLevel: 2
  sentences:
    transparent: À travers ce verre _, on distingue chaque détail.
    translucide: Ce verre _ laisse passer le jour mais brouille les formes.
  explanation: On voit net à travers ce qui est transparent, flou à travers ce qui est translucide.
- minLevel: 2
  sentences:
    chiffre: Le dernier _ de 358 est 8.
    nombre: Cent vingt est un _ pair.
  explanation: Les chiffres sont les dix signes qui servent à écrire les nombres.
- minLevel: 2
  sentences:
    île: Une _ est entourée d'eau de tous les côtés.
    presqu'île: Une _ tient au continent par une bande de terre.
  explanation: L'île est séparée de la côte ; la presqu'île y reste attachée.
- minLevel: 2
  sentences:
    venimeux: Le cobra est un serpent _.
    vénéneux: Ne cueille pas ce champignon _.
  explanation: Un animal venimeux injecte son venin ; ce qui est vénéneux empoisonne qui le mange.
- minLevel: 2
  sentences:
    apporter: Pense à _ ton cahier demain.
    amener: Tu peux _ ton petit frère à la fête.
  explanation: On apporte une chose que l'on porte ; on amène une personne.
- minLevel: 2
  sentences:
    emporter: Il va pleuvoir, pense à _ un parapluie.
    emmener: Papa va _ les enfants à la piscine.
  explanation: On emporte un objet ; on emmène une personne.
