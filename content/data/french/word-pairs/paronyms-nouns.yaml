- minLevel: 3
  sentences:
    éruption: Le volcan est entré en _.
    irruption: Les policiers ont fait _ dans la salle.
  explanation: Une éruption est un jaillissement ; une irruption, une entrée brusque.
- minLevel: 4
  sentences:
    collision: Le brouillard a provoqué une _ entre deux camions.
    collusion: L'enquête révèle une _ secrète entre le juge et l'accusé.
  explanation: La collision est un choc ; la collusion, une entente secrète contre un tiers.
- minLevel: 4
  sentences:
    conjecture: Faute de preuves, cette explication reste une simple _.
    conjoncture: Les embauches reprennent grâce à une bonne _ économique.
  explanation: Une conjecture est une supposition ; la conjoncture, la situation du moment.
- minLevel: 3
  sentences:
    allocation: Cette famille touche une _ pour payer son loyer.
    allocution: Le président a prononcé une brève _.
  explanation: Une allocation est une somme versée ; une allocution, un court discours.
- minLevel: 4
  sentences:
    acception: Ce mot est pris ici dans son _ figurée.
    acceptation: Votre signature vaut _ du devis.
  explanation: Une acception est un sens d'un mot ; l'acceptation, le fait de consentir.
- minLevel: 3
  sentences:
    affluence: Le métro est bondé aux heures d'_.
    influence: Ses amis ont une mauvaise _ sur lui.
  explanation: L'affluence est l'arrivée d'une foule ; l'influence, une action sur autrui.
- minLevel: 3
  sentences:
    allusion: Sans le nommer, elle a fait _ à son frère.
    illusion: Un mirage est une _ d'optique.
  explanation: L'allusion évoque sans dire ; l'illusion trompe les sens ou l'esprit.
- minLevel: 3
  sentences:
    altitude: L'avion vole à une _ de dix mille mètres.
    attitude: Son _ insolente lui a valu une punition.
  explanation: L'altitude est une hauteur ; l'attitude, une manière de se conduire.
- minLevel: 4
  sentences:
    alternance: L'_ du jour et de la nuit rythme la vie.
    alternative: Se soumettre ou partir, telle est l'_.
  explanation: L'alternance est une succession régulière ; l'alternative, un choix entre deux partis.
- minLevel: 4
  sentences:
    amnistie: Une loi d'_ a effacé ces condamnations.
    armistice: L'_ du 11 novembre 1918 a arrêté les combats.
  explanation: L'amnistie efface une condamnation ; l'armistice suspend les combats.
- minLevel: 3
  sentences:
    effraction: Le voleur est entré par _, en forçant la serrure.
    infraction: Griller un feu rouge est une _ au code de la route.
  explanation: L'effraction est le bris d'une fermeture ; l'infraction, la violation d'une règle.
- minLevel: 3
  sentences:
    évasion: Le prisonnier prépare son _ en sciant les barreaux.
    invasion: Une _ de criquets a détruit les récoltes.
  explanation: L'évasion est une fuite ; l'invasion, une arrivée massive et hostile.
- minLevel: 3
  sentences:
    accident: Deux voitures ont été détruites dans cet _ de la route.
    incident: Ce mot maladroit a causé un _ diplomatique.
  explanation: L'accident cause des dommages ; l'incident est une difficulté passagère.
- minLevel: 3
  sentences:
    affection: Elle a beaucoup d'_ pour sa grand-mère.
    infection: Nettoie cette plaie pour éviter son _ par des microbes.
  explanation: L'affection est de la tendresse ; l'infection, une attaque de microbes.
- minLevel: 4
  sentences:
    avènement: L'_ de Louis XIV au trône date de 1643.
    événement: Ce concert est l'_ le plus couru de l'été.
  explanation: L'avènement est une arrivée au pouvoir ; l'événement, un fait marquant.
- minLevel: 4
  sentences:
    percepteur: Le _ réclame les impôts en retard.
    précepteur: Le jeune prince étudie le latin avec son _.
  explanation: Le percepteur recouvre l'impôt ; le précepteur instruit un enfant à domicile.
- minLevel: 4
  sentences:
    prescription: Ce médicament n'est délivré que sur _ médicale.
    proscription: Frappé de _, le poète dut s'exiler.
  explanation: La prescription ordonne ; la proscription bannit.
- minLevel: 4
  sentences:
    inclinaison: L'_ du toit est de trente degrés.
    inclination: Elle éprouve une tendre _ pour son voisin.
  explanation: L'inclinaison est une pente ; l'inclination, un penchant du cœur.
- minLevel: 3
  sentences:
    partie: J'ai lu la première _ du roman.
    patrie: Exilé, il rêve de revoir sa _.
  explanation: Une partie est un morceau d'un tout ; la patrie, le pays auquel on appartient.
- minLevel: 3
  sentences:
    balade: Nous avons fait une _ à vélo.
    ballade: Villon a composé une _ en trois strophes et un envoi.
  explanation: La balade est une promenade ; la ballade, un poème ou une chanson.
- minLevel: 4
  sentences:
    dessein: Il a agi dans le _ de nuire.
    dessin: Elle a fait un _ au fusain.
  explanation: Un dessein est un projet ; un dessin, une image tracée.
- minLevel: 4
  sentences:
    martyr: Ce _ a refusé de renier sa foi.
    martyre: Cette rage de dents lui fait souffrir le _.
  explanation: Le martyr est la personne ; le martyre, le supplice qu'elle endure.
- minLevel: 4
  sentences:
    effusion: La révolte s'est achevée sans _ de sang.
    infusion: Le soir, elle boit une _ de tilleul.
  explanation: L'effusion est un épanchement ; l'infusion, une boisson de plantes.
- minLevel: 4
  sentences:
    élocution: Ce comédien articule bien, son _ est parfaite.
    locution: « Au fur et à mesure » est une _ adverbiale.
  explanation: L'élocution est la manière de prononcer ; une locution, un groupe de mots figé.
- minLevel: 3
  sentences:
    émigration: La famine a vidé l'Irlande par une _ massive.
    immigration: Le Canada s'est peuplé grâce à l'_ venue d'Europe.
  explanation: L'émigration se voit du pays quitté ; l'immigration, du pays d'accueil.
- minLevel: 3
  sentences:
    exportation: La France vend son blé à l'étranger, elle en fait l'_.
    importation: Sans gisement, ce pays dépend de l'_ de pétrole.
  explanation: L'exportation fait sortir des marchandises ; l'importation en fait entrer.
- minLevel: 4
  sentences:
    justesse: Il a évité l'accident de _.
    justice: Les victimes réclament que _ soit faite.
  explanation: La justesse est l'exactitude ; la justice, le respect du droit.
- minLevel: 4
  sentences:
    largesse: Ce mécène distribue son argent avec _.
    largeur: La _ de la table est de quatre-vingts centimètres.
  explanation: La largesse est de la générosité ; la largeur, une dimension.
- minLevel: 3
  sentences:
    prolongation: Le blessé a obtenu une semaine de _ de son congé.
    prolongement: Le garage est bâti en _ de la façade.
  explanation: La prolongation allonge une durée ; le prolongement, une étendue.
- minLevel: 4
  sentences:
    isolation: La laine de verre améliore l'_ thermique.
    isolement: Sans voisins ni visites, il souffre de son _.
  explanation: L'isolation protège du froid ou du bruit ; l'isolement est la solitude.
- minLevel: 4
  sentences:
    déchirure: Le sprinteur s'arrête pour cause de _ musculaire.
    déchirement: Il a quitté les siens avec un sentiment de _.
  explanation: La déchirure touche un tissu ; le déchirement est une douleur morale.
- minLevel: 4
  sentences:
    raffinage: Le _ du pétrole donne de l'essence.
    raffinement: Elle s'habille avec un _ exquis.
  explanation: Le raffinage purifie un produit ; le raffinement est la délicatesse du goût.
- minLevel: 4
  sentences:
    blanchiment: Ce banquier est jugé pour _ de capitaux.
    blanchissage: L'hôtel facture le _ et le repassage des chemises.
  explanation: Le blanchiment masque l'origine de l'argent ; le blanchissage nettoie le linge.
- minLevel: 4
  sentences:
    abattage: L'_ de ce chêne a demandé deux bûcherons.
    abattement: La nouvelle l'a plongé dans un profond _.
  explanation: L'abattage fait tomber un arbre ; l'abattement est un découragement.
- minLevel: 4
  sentences:
    adhérence: Ces pneus ont une bonne _ sur route mouillée.
    adhésion: Son _ au club lui coûte vingt euros par an.
  explanation: L'adhérence est un contact physique ; l'adhésion, un accord ou une inscription.
- minLevel: 4
  sentences:
    affectation: Le professeur attend son _ dans un nouveau lycée.
    affliction: Ce deuil l'a plongée dans une profonde _.
  explanation: L'affectation désigne à un poste ; l'affliction est un grand chagrin.
- minLevel: 5
  sentences:
    apogée: L'empire était alors à l'_ de sa puissance.
    apologie: Ce discours fait l'_ de la paresse.
  explanation: L'apogée est le point le plus haut ; l'apologie, une défense élogieuse.
- minLevel: 5
  sentences:
    apologue: Une fable est un _, un récit porteur de morale.
    épilogue: Le roman se clôt sur un _ situé dix ans plus tard.
  explanation: L'apologue est un récit moral ; l'épilogue, une conclusion.
- minLevel: 4
  sentences:
    aptitude: Elle montre une réelle _ pour les langues.
    amplitude: L'_ des marées dépasse ici dix mètres.
  explanation: L'aptitude est une capacité ; l'amplitude, un écart entre deux extrêmes.
- minLevel: 4
  sentences:
    compréhension: Ce schéma facilite la _ du texte.
    compression: La _ d'un gaz réduit son volume.
  explanation: La compréhension saisit un sens ; la compression réduit un volume.
- minLevel: 3
  sentences:
    consommation: Cette voiture a une faible _ d'essence.
    consolation: Le perdant a reçu un lot de _.
  explanation: La consommation est l'usage d'un produit ; la consolation adoucit une peine.
- minLevel: 3
  sentences:
    conversation: Nous avons eu une longue _ au téléphone.
    conservation: Le sel permet la _ de la viande.
  explanation: La conversation est un échange de paroles ; la conservation garde en bon état.
- minLevel: 5
  sentences:
    décade: Du 1er au 10 mai, il s'écoule une _.
    décennie: De 1980 à 1990, il s'est écoulé une _.
  explanation: Une décade dure dix jours ; une décennie, dix ans.
- minLevel: 4
  sentences:
    dénouement: Le _ de la pièce surprend au dernier acte.
    dénuement: Sans toit ni argent, il vit dans un grand _.
  explanation: Le dénouement termine une intrigue ; le dénuement est la misère.
- minLevel: 5
  sentences:
    diagnostic: Après examen, le _ est tombé, c'est une angine.
    pronostic: Quel est ton _ pour le match de demain ?
  explanation: Le diagnostic identifie un état présent ; le pronostic prévoit une issue.
- minLevel: 5
  sentences:
    digression: L'orateur s'égare dans une longue _ sur son enfance.
    transgression: Toute _ de la règle sera punie.
  explanation: La digression s'écarte du sujet ; la transgression enfreint une règle.
- minLevel: 5
  sentences:
    dissension: Une vive _ oppose les membres du parti.
    distension: La _ de l'estomac suit un repas trop copieux.
  explanation: La dissension est un désaccord ; la distension, un étirement.
- minLevel: 4
  sentences:
    éclipse: La Lune cache le Soleil pendant une _.
    ellipse: La Terre décrit une _ autour du Soleil.
  explanation: L'éclipse masque un astre ; l'ellipse est une courbe ovale.
- minLevel: 5
  sentences:
    emprunt: Ils remboursent leur _ sur vingt ans.
    empreinte: Le voleur a laissé l'_ de son pouce.
  explanation: L'emprunt est ce qu'on doit rendre ; l'empreinte, une marque laissée.
- minLevel: 4
  sentences:
    évocation: L'_ de ses souvenirs d'enfance l'a ému.
    invocation: Le poème s'ouvre sur une _ à la Muse.
  explanation: L'évocation rappelle à l'esprit ; l'invocation appelle à l'aide.
- minLevel: 5
  sentences:
    exaltation: La victoire mit la foule dans un état d'_.
    exhalaison: Une _ fétide montait du marais.
  explanation: L'exaltation est une vive excitation ; l'exhalaison, une odeur qui se dégage.
- minLevel: 4
  sentences:
    excursion: Le guide propose une _ en autocar aux touristes.
    incursion: Les pillards ont lancé une _ en territoire ennemi.
  explanation: L'excursion est une sortie d'agrément ; l'incursion, une entrée brève et hostile.
- minLevel: 4
  sentences:
    gradation: « Va, cours, vole » est un exemple de _.
    graduation: La _ de cette règle est en millimètres.
  explanation: La gradation progresse par degrés ; la graduation divise un instrument de mesure.
- minLevel: 5
  sentences:
    imminence: Les sirènes annoncent l'_ du danger.
    éminence: Le château est bâti sur une _ qui domine la plaine.
  explanation: L'imminence est la proximité dans le temps ; une éminence, une hauteur.
- minLevel: 5
  sentences:
    immunité: Le vaccin procure une _ contre la rougeole.
    impunité: Jamais inquiétés, ces trafiquants agissent en toute _.
  explanation: L'immunité protège ; l'impunité est l'absence de châtiment.
- minLevel: 4
  sentences:
    intégrité: Ce juge incorruptible est connu pour son _.
    intégralité: Il a remboursé l'_ de la somme.
  explanation: L'intégrité est l'honnêteté ou l'état intact ; l'intégralité, la totalité.
- minLevel: 5
  sentences:
    ingérence: Ce pays dénonce une _ étrangère dans ses affaires.
    indigence: Ruiné, il est mort dans l'_.
  explanation: L'ingérence est une intrusion ; l'indigence, une extrême pauvreté.
- minLevel: 3
  sentences:
    lacune: Il a une grosse _ en géométrie.
    lagune: Venise est bâtie sur une _.
  explanation: Une lacune est un manque ; une lagune, une étendue d'eau côtière.
- minLevel: 5
  sentences:
    mystification: Ce faux fossile était une _ montée par un farceur.
    mortification: L'ascète s'impose le jeûne par esprit de _.
  explanation: La mystification trompe ; la mortification est une souffrance que l'on s'inflige.
- minLevel: 4
  sentences:
    oppression: Le peuple se soulève contre l'_ du tyran.
    impression: Ce candidat m'a fait une bonne _.
  explanation: L'oppression écrase ; l'impression est l'effet produit sur l'esprit.
- minLevel: 4
  sentences:
    perpétuation: La reproduction assure la _ de l'espèce.
    perpétration: Il était à l'étranger lors de la _ du crime.
  explanation: La perpétuation fait durer ; la perpétration est l'accomplissement d'un crime.
- minLevel: 3
  sentences:
    préposition: Le mot « dans » est une _.
    proposition: J'accepte ta _ d'aller au cinéma.
  explanation: La préposition est un mot de liaison ; la proposition, une offre.
- minLevel: 4
  sentences:
    préjudice: La victime demande réparation du _ subi.
    préjugé: Croire les filles faibles en calcul est un _.
  explanation: Le préjudice est un tort ; le préjugé, une opinion toute faite.
- minLevel: 4
  sentences:
    recouvrement: L'huissier est chargé du _ des dettes.
    recueillement: La minute de silence se déroule dans le _.
  explanation: Le recouvrement perçoit une somme due ; le recueillement est une méditation.
- minLevel: 5
  sentences:
    sujétion: Le vainqueur maintient ce peuple dans la _.
    suggestion: Puis-je faire une _ pour améliorer le plan ?
  explanation: La sujétion est une dépendance ; la suggestion, une idée proposée.
- minLevel: 3
  sentences:
    tendresse: Elle berce son bébé avec _.
    tendreté: Le boucher vante la _ de ses biftecks.
  explanation: La tendresse est un sentiment ; la tendreté, la qualité d'une viande.
- minLevel: 5
  sentences:
    vacation: L'expert est payé à la _, par séance de trois heures.
    vocation: Dès l'enfance, elle a senti naître sa _ de médecin.
  explanation: La vacation est un temps de travail rémunéré ; la vocation, un appel intérieur.
- minLevel: 5
  sentences:
    véracité: L'enquête a confirmé la _ de son témoignage.
    voracité: Le loup dévore sa proie avec _.
  explanation: La véracité est la conformité au vrai ; la voracité, l'avidité à manger.
- minLevel: 6
  sentences:
    dénotation: Le sens littéral et stable d'un mot est sa _.
    connotation: Le mot « chauffard » a une _ péjorative.
  explanation: La dénotation est le sens objectif ; la connotation, la valeur qui s'y ajoute.
- minLevel: 6
  sentences:
    induction: Tirer une loi générale de cas observés, c'est raisonner par _.
    déduction: Tirer d'un principe sa conséquence nécessaire, c'est raisonner par _.
  explanation: L'induction généralise à partir des faits ; la déduction conclut à partir de principes.
- minLevel: 6
  sentences:
    épigraphe: Une citation de Dante figure en _ du premier chapitre.
    épitaphe: « Ci-gît un honnête homme », dit son _.
  explanation: L'épigraphe ouvre un livre ; l'épitaphe honore un mort.
- minLevel: 6
  sentences:
    exorde: L'orateur ouvre son discours par quelques mots d'_.
    exode: L'_ rural a vidé les campagnes.
  explanation: L'exorde commence un discours ; l'exode est un départ en masse.
- minLevel: 6
  sentences:
    anachorète: Cet _ vit seul au désert, dans la prière.
    anachronisme: Une montre au poignet de César est un _.
  explanation: L'anachorète est un ermite ; l'anachronisme, une confusion d'époques.
- minLevel: 6
  sentences:
    entomologie: Passionné de scarabées, il étudie l'_.
    étymologie: L'_ de ce mot remonte au grec.
  explanation: L'entomologie étudie les insectes ; l'étymologie, l'origine des mots.
- minLevel: 6
  sentences:
    ontologie: L'_ s'interroge sur l'être en tant qu'être.
    anthologie: Cette _ réunit cent poèmes d'amour.
  explanation: L'ontologie est la philosophie de l'être ; l'anthologie, un recueil de morceaux choisis.
- minLevel: 6
  sentences:
    concussion: Ce receveur, qui exigeait des taxes indues, est jugé pour _.
    contusion: Sa chute ne lui a laissé qu'une _ au genou.
  explanation: La concussion est une perception illicite ; la contusion, une meurtrissure.
- minLevel: 6
  sentences:
    componction: Le pénitent baisse les yeux avec _.
    compulsion: Une _ le force à se laver les mains sans cesse.
  explanation: La componction est une gravité contrite ; la compulsion, un besoin irrépressible.
- minLevel: 7
  sentences:
    aphérèse: « Bus » vient d'« autobus » par _.
    apocope: « Vélo » vient de « vélocipède » par _.
  explanation: L'aphérèse ôte le début d'un mot ; l'apocope en ôte la fin.
- minLevel: 7
  sentences:
    hyperonyme: « Fleur » est un _ de « tulipe ».
    hyponyme: « Caniche » est un _ de « chien ».
  explanation: L'hyperonyme est le terme général ; l'hyponyme, le terme particulier.
- minLevel: 7
  sentences:
    analepse: Ce retour sur l'enfance du héros est une _.
    prolepse: Cette annonce de la mort future du héros est une _.
  explanation: L'analepse revient en arrière ; la prolepse anticipe.
- minLevel: 7
  sentences:
    synchronie: Décrire une langue à un moment donné, c'est l'étudier en _.
    diachronie: Suivre une langue au fil des siècles, c'est l'étudier en _.
  explanation: La synchronie considère un état ; la diachronie, une évolution.
