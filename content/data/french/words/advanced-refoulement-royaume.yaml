- headword: refoulement
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Quand une pensée qui gêne est cachée tout au fond de ta tête, sans que tu le saches.
    2: Fait de chasser de son esprit, sans s'en rendre compte, une envie ou un souvenir pénible.
    3: Rejet hors de la conscience de désirs ou de souvenirs jugés inacceptables.
    4: Défense involontaire par laquelle l'esprit écarte ce qu'il ne peut s'avouer, sans pour autant le faire disparaître.
    5: Maintien dans l'inconscient de représentations pénibles. Il s'opère à l'insu du sujet, à la différence de la répression, effort délibéré pour contenir une envie.
    6: En psychanalyse, opération qui interdit la conscience aux représentations liées à une pulsion ; celles-ci font retour, déguisées, dans le rêve, le lapsus ou le symptôme.
    7: D'abord action de repousser un fluide ou une foule, le mot traduit la Verdrängung de Freud, exclusion hors du conscient dont il fait le pilier de la théorie psychanalytique.
  childExample: Il a oublié ce souvenir trop triste sans le vouloir ; le psychologue parle de refoulement.
  example: Selon Freud, le refoulement maintient dans l'inconscient les désirs inavouables.
  otherSenses:
    - { minLevel: 4, text: "Action de faire reculer des personnes ou de leur refuser l'entrée d'un territoire." }
    - { minLevel: 5, text: "Retour en arrière d'un liquide ou d'un gaz dans un conduit." }
  plainEtymology: Vient du verbe « refouler », qui veut dire « pousser en arrière ».
  etymology: Dérivé de refouler, formé sur fouler, qui se rattache au latin fullo, « foulon, ouvrier qui presse les étoffes ».
  etymons: [{ dictId: latin, headword: fullo, meaning: foulon }]
  synonyms: [censure, inhibition]
  family: [refouler, fouler, défoulement]
- headword: refuge
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Endroit où l'on court se protéger, comme le terrier pour un lapin poursuivi.
    2: Lieu où l'on se met à l'abri d'un danger.
    3: Lieu où l'on se retire pour échapper à une menace et trouver la sécurité.
    4: Abri cherché dans la détresse ; se dit aussi d'une personne ou d'une activité qui protège et console.
    5: Lieu sûr et, au figuré, recours contre la souffrance. Suppose une fuite préalable, alors que l'« abri » peut ne garantir que d'une averse.
    6: Espace soustrait à une menace. En biogéographie, zone où des espèces ont survécu aux glaciations avant de recoloniser les régions voisines.
    7: Le latin nommait ainsi la fuite et le lieu sûr où elle s'achève ; avec la majuscule, le mot désigne les terres d'accueil des huguenots, surtout après 1685.
  childExample: Poursuivi par le chien, le chat a trouvé refuge dans un arbre.
  example: Pendant les bombardements, les caves servaient de refuge aux habitants.
  otherSenses:
    - { minLevel: 2, text: "Maison de haute montagne où les randonneurs peuvent passer la nuit." }
    - { minLevel: 2, text: "Établissement qui recueille les animaux abandonnés." }
  plainEtymology: Vient d'un mot latin qui désigne l'endroit où l'on s'enfuit.
  etymology: Du latin refugium, « asile », formé sur fugere, « fuir ».
  etymons: [{ dictId: latin, headword: refugium, meaning: asile }, { dictId: latin, headword: fugere, meaning: fuir }]
  synonyms: [abri, asile, havre]
  family: [réfugier, réfugié, fuir]
- headword: réfutation
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Prouver qu'une idée est fausse, comme montrer un chat noir à qui les croit tous blancs.
    2: Action de montrer, avec des preuves, que quelqu'un se trompe.
    3: Raisonnement qui démontre la fausseté d'une affirmation ou d'une thèse.
    4: Réponse argumentée qui ruine une thèse adverse en attaquant ses preuves ou sa logique.
    5: Démonstration qu'une thèse est fausse, par des arguments ou par les faits. Va plus loin que l'« objection », qui soulève une difficulté, et que le « démenti », qui se borne à nier.
    6: Preuve de la fausseté d'un énoncé. Pour Popper, une théorie n'est scientifique que si elle s'expose à une telle épreuve par l'expérience.
    7: Héritière de l'elenchos socratique, qui détruit une opinion en conduisant son tenant à se contredire, elle devient dans la rhétorique latine la partie du discours où l'on renverse les arguments adverses.
  childExample: Tu dis que tous les oiseaux volent ? L'autruche est la réfutation de ton idée.
  example: Sa réfutation fut si serrée qu'il ne resta rien de la thèse adverse.
  plainEtymology: Vient d'un verbe latin qui veut dire « repousser ».
  etymology: Du latin refutatio, dérivé de refutare, « repousser ».
  etymons: [{ dictId: latin, headword: refutatio, meaning: réfutation }, { dictId: latin, headword: refutare, meaning: repousser }]
  synonyms: [infirmation, invalidation]
  family: [réfuter, réfutable, irréfutable]
- headword: registre
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: 📒
  levels:
    1: Gros cahier où l'on note des noms et des dates, comme celui de l'appel en classe.
    2: Cahier où l'on inscrit des renseignements qu'il faut conserver.
    3: Livre ou fichier où sont consignés, dans l'ordre, des actes, des noms ou des comptes.
    4: Recueil tenu au jour le jour, souvent officiel, dont les inscriptions servent de preuve.
    5: Livre où l'on porte des actes à mesure qu'ils surviennent. Il suit l'ordre du temps et fait foi, quand le « répertoire » classe pour aider à retrouver.
    6: En archivistique, volume où des actes sont transcrits à la suite ; ceux des paroisses, notant baptêmes, mariages et sépultures, fondent la démographie historique.
    7: Livre d'inscription des chancelleries médiévales, le mot a aussi nommé la commande d'un jeu d'orgue, d'où l'étendue d'une voix, puis le ton d'un discours.
  childExample: À la mairie, on inscrit chaque naissance dans un gros registre.
  example: Les mariés et leurs témoins signèrent le registre de l'état civil.
  otherSenses:
    - { minLevel: 3, text: "Manière de s'exprimer adaptée à une situation, familière, courante ou soutenue." }
    - { minLevel: 4, text: "Tonalité d'un texte, définie par l'émotion qu'il vise, comme le comique ou le pathétique." }
    - { minLevel: 4, text: "Partie grave, moyenne ou aiguë de l'étendue d'une voix ou d'un instrument." }
  plainEtymology: Vient d'un mot latin qui désignait les choses recopiées dans un livre.
  etymology: Du latin médiéval registrum, qui remonte à regerere, « reporter, transcrire ».
  etymons: [{ dictId: latin, headword: registrum, meaning: registre }, { dictId: latin, headword: regerere, meaning: reporter }]
  synonyms: [livre, cahier]
  family: [enregistrer, enregistrement, enregistreur]
- headword: regret
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: La petite tristesse que tu sens quand tu te dis « dommage, j'aurais dû venir ».
    2: Peine d'avoir perdu quelque chose ou de ne pas avoir agi autrement.
    3: Sentiment pénible causé par une perte, une occasion manquée ou un choix passé.
    4: Retour douloureux sur ce qui n'est plus ou aurait pu être ; s'affaiblit en simple politesse dans les refus.
    5: Chagrin tourné vers un passé qu'on voudrait retrouver ou changer. Il n'implique aucune faute morale, contrairement au « remords ».
    6: Peine née de la comparaison avec ce qui aurait pu advenir ; la théorie de la décision la mesure par l'écart entre le gain obtenu et celui du meilleur choix.
    7: En ancien français, lamentation sur un mort ; la plainte s'est intériorisée en douleur de l'absence, celle de Du Bellay à Rome, puis en déplaisir d'avoir mal choisi.
  childExample: Mon seul regret, c'est d'avoir manqué le feu d'artifice.
  example: Il garda toute sa vie le regret de n'avoir pas appris le piano.
  otherSenses:
    - { minLevel: 3, text: "« À regret » signifie à contrecœur, sans en avoir envie." }
  plainEtymology: Vient de « regretter », qui voulait dire autrefois « pleurer un mort ».
  etymology: Tiré de regretter, d'abord « se lamenter sur un mort », verbe d'origine discutée, peut-être scandinave.
  synonyms: [nostalgie, repentir]
  family: [regretter, regrettable]
- headword: réification
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Quand on traite une personne comme un objet, un outil qu'on prend et qu'on range.
    2: Fait de considérer un être vivant ou une idée comme une chose.
    3: Transformation en chose d'une personne, d'une relation ou d'une notion abstraite.
    4: Réduction de ce qui est vivant ou mouvant à l'état d'objet figé ; le terme porte une critique.
    5: Processus qui donne à une réalité humaine l'apparence d'une chose. L'« aliénation » dit la dépossession du sujet ; ce mot-ci, la forme inerte que prend son activité.
    6: Dans la théorie marxiste, phénomène par lequel les rapports sociaux apparaissent comme des propriétés naturelles des marchandises et échappent à ceux qui les produisent.
    7: Équivalent de l'allemand Verdinglichung, le devenir-chose des rapports humains est érigé en concept par Lukács en 1923 ; Honneth le réinterprète comme un oubli de la reconnaissance.
  childExample: Traiter les ouvriers comme des pièces de machine, c'est de la réification.
  example: Lukács dénonce la réification, qui change les rapports entre les hommes en rapports entre des choses.
  plainEtymology: Formé sur un mot latin qui veut dire « chose ».
  etymology: Formation savante sur le latin res, « chose », et facere, « faire ».
  etymons: [{ dictId: latin, headword: res, meaning: chose }, { dictId: latin, headword: facere, meaning: faire }]
  synonyms: [chosification, objectification]
  family: [réifier, réel]
- headword: réifier
  partOfSpeech: verb
  minLevel: 7
  levels:
    1: Faire comme si quelqu'un était un objet, un pion qu'on déplace sur un jeu.
    2: Traiter une personne ou une idée comme une simple chose.
    3: Donner le caractère d'une chose à un être ou à une abstraction.
    4: Figer en objet ce qui est vivant ou changeant, au risque d'en nier la liberté ou l'histoire.
    5: Convertir en chose, par la pensée ou dans les faits. Plus savant que « chosifier », s'applique aux concepts et aux relations autant qu'aux personnes.
    6: En sciences sociales, prendre une catégorie construite par l'analyste, telle que la classe ou l'ethnie, pour une entité réelle capable d'agir.
    7: Bâti sur le nom latin de la chose, le verbe réunit deux griefs, l'un logique, hypostasier une abstraction, l'autre moral et d'ascendance marxiste, réduire l'humain à l'état d'objet.
  childExample: Parler d'un élève comme d'un paquet à livrer, c'est le réifier.
  example: Le sociologue se garde de réifier la nation, qui est un processus et non une chose.
  plainEtymology: Formé sur deux mots latins qui veulent dire « chose » et « faire ».
  etymology: Du latin res, « chose », avec le suffixe -ifier, « rendre tel ».
  etymons: [{ dictId: latin, headword: res, meaning: chose }]
  synonyms: [chosifier, hypostasier]
  family: [réification, réel]
- headword: réitérer
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Dire ou faire encore une fois, comme quand tu redemandes un bonbon.
    2: Recommencer une demande, une promesse ou une action.
    3: Faire de nouveau ce que l'on a déjà fait, en particulier une démarche.
    4: Renouveler une parole ou un acte, avec une insistance qui marque la détermination.
    5: Accomplir une nouvelle fois un ordre, une offre, un exploit. Suppose une intention, alors qu'on peut « répéter » machinalement.
    6: Refaire un acte. En droit, confirmer devant notaire une vente déjà convenue ou, au pénal, commettre une nouvelle infraction hors des conditions de la récidive légale.
    7: Le préfixe redouble un verbe latin qui signifiait déjà « recommencer » ; la théologie s'en sert pour distinguer les sacrements qu'on peut renouveler de ceux qu'on reçoit une seule fois.
  childExample: Personne ne m'a répondu, je dois donc réitérer ma question.
  example: Mon premier courrier étant resté sans réponse, je me permets de réitérer ma demande.
  plainEtymology: Vient d'un verbe latin qui veut dire « recommencer ».
  etymology: Du latin reiterare, « recommencer », formé sur iterum, « de nouveau ».
  etymons: [{ dictId: latin, headword: reiterare, meaning: recommencer }, { dictId: latin, headword: iterum, meaning: de nouveau }]
  synonyms: [renouveler, répéter, recommencer]
  family: [réitération, itération, itératif]
- headword: relater
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Raconter ce qui s'est passé, dans l'ordre, comme ta journée au zoo.
    2: Raconter un événement avec précision.
    3: Rapporter des faits de manière exacte et détaillée, oralement ou par écrit.
    4: Faire le récit circonstancié d'événements réels, sur un ton neutre et sans les embellir.
    5: Exposer des faits comme le ferait un témoin. Engage l'exactitude du récit, là où « conter » recherche l'agrément et admet l'invention.
    6: Rapporter fidèlement. Dans la langue de la procédure, consigner dans un acte ou un procès-verbal ce qui a été constaté ou déclaré.
    7: Issu du participe du verbe latin qui a donné « référer », il garde l'idée de rapporter à autrui ce qu'on a vu, celle des anciennes relations de voyage.
  childExample: Le journal de l'école va relater notre voyage jour après jour.
  example: Le témoin fut prié de relater les faits dans l'ordre où ils s'étaient produits.
  plainEtymology: Vient d'un mot latin qui veut dire « rapporté ».
  etymology: Formé sur le latin relatus, participe de referre, « rapporter ».
  etymons: [{ dictId: latin, headword: referre, meaning: rapporter }]
  synonyms: [raconter, rapporter, narrer, retracer]
  family: [relation, relatif]
- headword: relativisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Penser que le vrai et le bien changent selon les gens, comme les goûts à la cantine.
    2: Idée selon laquelle aucune vérité ne vaut pour tout le monde.
    3: Doctrine pour laquelle les connaissances et les valeurs dépendent des individus, des époques ou des cultures.
    4: Refus de tout critère absolu du vrai ou du bien ; ses adversaires l'accusent de conclure que tout se vaut.
    5: Thèse qui rapporte toute vérité à un point de vue. Le « scepticisme » doute qu'on atteigne le vrai ; elle en admet autant de versions que de perspectives.
    6: Position qui lie les normes à leur contexte. En anthropologie, dans le sillage de Boas, règle de méthode imposant de comprendre une culture selon ses propres critères.
    7: Le nom date du XIXe siècle, mais la négation d'une vérité indépendante du sujet remonte à l'homme-mesure de Protagoras, auquel le Théétète objecte qu'il se réfute lui-même.
  childExample: Dire « à chacun sa vérité », c'est faire preuve de relativisme.
  example: Son relativisme le conduit à penser que le bien et le mal varient avec les sociétés.
  plainEtymology: Vient de « relatif », qui veut dire « qui dépend d'autre chose ».
  etymology: Dérivé de relatif, du latin relativus, « qui se rapporte à ».
  etymons: [{ dictId: latin, headword: relativus, meaning: relatif }]
  family: [relatif, relativiste, relativiser, relativité]
- headword: relativité
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Quand tout dépend de la comparaison ; un chien est grand pour une souris, petit pour un éléphant.
    2: Fait de changer selon le point de vue ou la situation.
    3: Caractère de ce qui dépend d'autre chose et n'a rien d'absolu.
    4: Dépendance d'un jugement ou d'une mesure à l'égard de celui qui observe ; la reconnaître invite à la modestie.
    5: Propriété de ce qui ne vaut que par rapport à un repère. C'est un état de fait, dont le « relativisme » tire une doctrine.
    6: Dépendance à un cadre de référence. En physique, vitesses, durées et longueurs varient selon le référentiel, tandis que les lois y conservent la même forme.
    7: Terme de philosophie disant que la connaissance dépend du sujet, le mot passe à la mécanique avec Poincaré et Einstein, où il nomme paradoxalement une recherche d'invariants.
  childExample: Une heure semble courte au parc et longue chez le dentiste ; c'est la relativité de nos impressions.
  example: Ses voyages lui ont appris la relativité des usages, polis ici et grossiers ailleurs.
  otherSenses:
    - { minLevel: 4, text: "Théorie d'Einstein selon laquelle les mesures du temps et de l'espace dépendent du mouvement de l'observateur et de la gravitation." }
  plainEtymology: Vient de « relatif », le contraire d'« absolu ».
  etymology: Dérivé savant de relatif, du latin relativus, lui-même formé sur referre, « rapporter ».
  etymons: [{ dictId: latin, headword: relativus, meaning: relatif }, { dictId: latin, headword: referre, meaning: rapporter }]
  family: [relatif, relativement, relativiser, relativisme]
- headword: relief
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: ⛰️
  levels:
    1: Les bosses et les creux d'un paysage, comme les montagnes et les vallées.
    2: Forme du sol d'une région, avec ses hauteurs et ses parties plates.
    3: Ensemble des inégalités de la surface terrestre, telles que montagnes, plateaux et plaines.
    4: Configuration d'un terrain selon ses altitudes et ses pentes, qu'on dit douce, accidentée ou tourmentée.
    5: Ensemble des saillies et des creux d'un sol ; au figuré, éclat né du contraste. La « topographie » en est plutôt la description mesurée.
    6: En géomorphologie, ensemble des formes de la surface du globe, produit par le jeu opposé de la tectonique, qui soulève, et de l'érosion, qui aplanit.
    7: D'abord ce qu'on relève de la table, le mot prend sous l'influence de l'italien le sens de saillie sculptée, que les géographes étendront aux inégalités du sol.
  childExample: Sur cette carte du relief, les montagnes sont en brun et les plaines en vert.
  example: Le relief accidenté de la Corse allonge tous les trajets.
  otherSenses:
    - { minLevel: 2, text: "Ce qui dépasse d'une surface plate, comme le dessin d'une pièce de monnaie." }
    - { minLevel: 3, text: "« Mettre en relief », c'est faire ressortir, mettre en valeur." }
    - { minLevel: 5, register: formal, text: "Au pluriel, restes d'un repas." }
  plainEtymology: Vient du verbe « relever ».
  etymology: Tiré de relever, du latin relevare, « soulever » ; le sens de « saillie » doit beaucoup à l'italien rilievo.
  etymons: [{ dictId: latin, headword: relevare, meaning: soulever }]
  synonyms: [topographie, modelé]
  family: [relever, bas-relief, haut-relief]
- headword: remède
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 💊
  levels:
    1: Ce qu'on prend pour guérir, comme un sirop quand on tousse.
    2: Produit ou moyen qui sert à soigner une maladie.
    3: Substance ou procédé employé pour guérir un mal ou le soulager.
    4: Tout ce qui combat une maladie ; le mot évoque aujourd'hui les soins traditionnels plus que la pharmacie moderne.
    5: Moyen de guérir le corps et, au figuré, l'âme ou la société. Plus large que « médicament », il inclut le repos, la diète ou le voyage.
    6: Agent thérapeutique. L'histoire de la pharmacie distingue les simples, tirés d'une seule plante, des préparations composées telles que la thériaque.
    7: Parent de « médecin » par sa racine, il désigne dès le latin ce qui guérit les maladies comme les passions ; la langue classique en fit un euphémisme pour le lavement.
  childExample: Le miel est un bon remède contre le mal de gorge.
  example: Les médecins ne connaissaient alors aucun remède contre la peste.
  otherSenses:
    - { minLevel: 3, text: "Moyen de faire cesser une difficulté ou une peine." }
  plainEtymology: Vient d'un mot latin de la même famille que « médecin ».
  etymology: Du latin remedium, formé sur mederi, « soigner ».
  etymons: [{ dictId: latin, headword: remedium, meaning: remède }, { dictId: latin, headword: mederi, meaning: soigner }]
  synonyms: [médicament, traitement]
  family: [remédier, irrémédiable, remédiation]
- headword: réminiscence
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Souvenir tout flou qui revient, comme un bout de berceuse entendue quand tu étais bébé.
    2: Souvenir vague qui revient à l'esprit sans qu'on le cherche.
    3: Retour à la mémoire d'une image ancienne et imprécise.
    4: Trace lointaine du passé qui affleure à la conscience, sans être toujours reconnue comme telle.
    5: Résurgence confuse d'une impression et, en art, emprunt involontaire. À la différence du « souvenir », elle ne se laisse ni dater ni situer.
    6: Souvenir non identifié. En critique littéraire, écho inconscient d'une lecture dans un texte, distinct de la citation et de l'allusion, qui sont voulues.
    7: Le mot rend l'anamnèse de Platon, pour qui apprendre est se ressouvenir de ce que l'âme a contemplé ; l'usage moderne a réduit ce savoir retrouvé à un souvenir indistinct.
  childExample: Cette odeur réveille en moi une réminiscence très floue de la crèche.
  example: De la maison de ses trois ans, il ne lui venait qu'une vague réminiscence.
  plainEtymology: Vient d'un verbe latin qui veut dire « se souvenir ».
  etymology: Du bas latin reminiscentia, dérivé de reminisci, « se ressouvenir ».
  etymons: [{ dictId: latin, headword: reminiscentia, meaning: ressouvenir }, { dictId: latin, headword: reminisci, meaning: se ressouvenir }]
  synonyms: [souvenir, ressouvenir, souvenance]
- headword: remords
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Ce qui te serre le cœur quand tu sais que tu as fait du mal à quelqu'un.
    2: Sentiment pénible que l'on a après une mauvaise action.
    3: Douleur morale causée par la conscience d'avoir commis une faute.
    4: Reproche lancinant que le coupable s'adresse à lui-même, même quand personne ne l'accuse.
    5: Souffrance d'avoir mal agi. Plus cuisant que le « regret », il reste rivé à la faute, tandis que le « repentir » s'ouvre à la réparation.
    6: En philosophie morale, tourment de la conscience coupable ; Jankélévitch y voit l'épreuve de l'irrévocable, d'un acte dont on ne peut faire qu'il n'ait pas eu lieu.
    7: Littéralement morsure répétée, le mot conserve l'image antique et chrétienne de la faute qui ronge son auteur, celle que Sartre incarne dans les insectes des Mouches.
  childExample: Pris de remords, Léo a avoué qu'il avait cassé le vase.
  example: Rongé par le remords, le coupable finit par se dénoncer.
  plainEtymology: Vient d'un verbe latin qui veut dire « mordre encore ».
  etymology: Ancien participe du verbe remordre, du latin remordere, « mordre à son tour, ronger ».
  etymons: [{ dictId: latin, headword: remordere, meaning: mordre de nouveau }]
  synonyms: [repentir, culpabilité, contrition]
  childSynonyms: [regret]
  family: [mordre, morsure]
- headword: rempart
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🏰
  levels:
    1: Grand mur très épais qui protège un château fort ou une ville.
    2: Haute muraille construite autour d'un lieu pour le défendre.
    3: Muraille ou levée de terre formant l'enceinte d'une place fortifiée.
    4: Enceinte massive dressée contre l'assaillant, image même de la protection qui ne cède pas.
    5: Ouvrage qui ceint une place et, au figuré, ce qui préserve d'un péril. Dit la fonction défensive, quand « muraille » ne dit que la masse.
    6: Dans la fortification bastionnée, épais massif de terre, souvent revêtu de maçonnerie, qui entoure la place, absorbe les boulets et porte l'artillerie.
    7: Répandu à l'âge du canon pour nommer une levée de terre défensive, le mot s'est étendu à toute enceinte ; il doit sa finale à « boulevart », autre terme de fortification.
  childExample: Du haut du rempart, les archers défendent la ville.
  example: Les assiégeants ouvrirent une brèche dans le rempart qui ceignait la cité.
  otherSenses:
    - { minLevel: 4, text: "Personne ou chose qui protège contre un danger." }
  plainEtymology: Vient d'un vieux verbe, « remparer », qui voulait dire « fortifier ».
  etymology: Tiré de l'ancien verbe remparer, « fortifier », formé sur emparer, qui remonte au latin parare, « préparer ».
  etymons: [{ dictId: latin, headword: parare, meaning: préparer }]
  synonyms: [muraille, enceinte, fortification]
  family: [emparer, désemparé]
- headword: renaissance
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Retour à la vie, comme celui du jardin qui refleurit après l'hiver.
    2: Nouveau départ d'une chose qui semblait finie.
    3: Réapparition ou nouvel essor de ce qui avait décliné ou disparu.
    4: Regain de vie après un déclin, salué comme un recommencement plein de promesses.
    5: Au propre, seconde venue au monde, celle du phénix ; au figuré, nouvel essor. Implique une transformation, alors que la « restauration » rétablit l'état ancien.
    6: Pour les historiens, phase de renouveau culturel nourrie d'un retour aux modèles antiques ; on en reconnaît une sous les Carolingiens, une autre au XIIe siècle.
    7: D'abord régénération par le baptême, le mot dit ensuite le réveil des lettres et des arts, avant que Michelet et Burckhardt en fassent le nom d'une époque.
  childExample: Après l'incendie, les jeunes pousses annoncent la renaissance de la forêt.
  example: L'arrivée de jeunes familles a permis la renaissance de ce village que l'on croyait mort.
  otherSenses:
    - { minLevel: 2, text: "Avec une majuscule, période de renouveau des arts et des savoirs en Europe, aux XVe et XVIe siècles." }
  plainEtymology: Veut dire « nouvelle naissance ».
  etymology: Dérivé de renaître d'après naissance ; le verbe répond au latin renasci, « naître de nouveau ».
  etymons: [{ dictId: latin, headword: renasci, meaning: naître de nouveau }]
  synonyms: [renouveau, résurrection, réveil]
  family: [renaître, naissance, naître]
- headword: renoncer
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Décider de ne plus faire ce qu'on voulait, comme un pique-nique quand il pleut.
    2: Abandonner un projet ou une chose à laquelle on tenait.
    3: Cesser volontairement de vouloir, de poursuivre ou de posséder quelque chose.
    4: Se détacher d'un bien ou d'un espoir, par découragement ou par un sacrifice consenti.
    5: Abandonner de son plein gré un droit, un désir, une habitude. Le verbe marque une décision, quand « se résigner » marque l'acceptation de ce qu'on subit.
    6: En droit, se dépouiller d'une prérogative par un acte de volonté ; l'héritier qui refuse ainsi une succession est censé n'avoir jamais hérité.
    7: Du sens latin d'annoncer en retour, puis de dénoncer un engagement, la langue chrétienne a tiré celui d'abandon volontaire, rupture avec Satan au baptême, avec le monde au cloître.
  childExample: À cause de l'orage, il faut renoncer à notre promenade.
  example: Une blessure l'obligea à renoncer définitivement à sa carrière de danseuse.
  plainEtymology: Vient d'un verbe latin qui veut dire « annoncer qu'on se retire ».
  etymology: Du latin renuntiare, « annoncer en retour, révoquer », formé sur nuntiare, « annoncer ».
  etymons: [{ dictId: latin, headword: renuntiare, meaning: annoncer en retour }, { dictId: latin, headword: nuntiare, meaning: annoncer }]
  synonyms: [abandonner, abdiquer]
  family: [renoncement, renonciation, annoncer]
- headword: réplique
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Ce que tu réponds tout de suite à quelqu'un quand tu n'es pas d'accord.
    2: Réponse rapide faite dans une discussion.
    3: Réponse vive par laquelle on s'oppose à ce qui vient d'être dit.
    4: Réponse prompte, souvent mordante, de celui qui refuse de laisser le dernier mot.
    5: Parole et, par extension, acte opposé à une attaque. Elle vise à contredire, tandis que la « repartie » cherche surtout à briller.
    6: En procédure, réponse du demandeur aux moyens de la défense, à laquelle l'adversaire peut encore opposer une duplique.
    7: Le repli latin est devenu chez les juristes la réponse à une réponse ; de ce redoublement procèdent le dialogue de théâtre, la copie d'atelier et la secousse secondaire.
  childExample: On s'est moqué d'elle, mais sa réplique a fait taire tout le monde.
  example: À cette accusation, la députée opposa aussitôt une réplique cinglante.
  otherSenses:
    - { minLevel: 2, text: "Ce qu'un acteur doit dire quand vient son tour de parler." }
    - { minLevel: 3, text: "Copie fidèle d'une œuvre ou d'un objet." }
    - { minLevel: 3, text: "Secousse qui suit un tremblement de terre." }
  plainEtymology: Vient d'un verbe latin qui veut dire « replier, renvoyer ».
  etymology: Tiré de répliquer, du latin replicare, « replier », puis « répondre » dans la langue du droit.
  etymons: [{ dictId: latin, headword: replicare, meaning: replier }]
  synonyms: [réponse, repartie, riposte]
  family: [répliquer, réplication]
- headword: réprimer
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Empêcher quelque chose de sortir, comme un fou rire qu'on retient en classe.
    2: Retenir un geste ou un sentiment pour ne pas le montrer.
    3: Empêcher un sentiment ou un mouvement de se manifester.
    4: Contenir par un effort de volonté un élan qui cherche à éclater.
    5: Arrêter dans son essor une émotion ou, par la force, un soulèvement. L'acte est conscient, ce qui le sépare de « refouler » au sens freudien.
    6: En psychologie des émotions, inhiber volontairement l'expression d'un affect, stratégie qui en masque les signes sans supprimer l'activation physiologique.
    7: Faire reculer en pressant, selon le latin ; les moralistes l'ont dit des passions à contenir, les juristes des désordres à punir, suivant l'analogie ancienne de l'âme et de la cité.
  childExample: Je me mords les lèvres pour réprimer un fou rire.
  example: Malgré sa politesse, elle ne put réprimer un bâillement.
  otherSenses:
    - { minLevel: 3, text: "Faire cesser une révolte par la force ; punir une infraction." }
  plainEtymology: Vient d'un verbe latin qui veut dire « repousser en appuyant ».
  etymology: Du latin reprimere, « faire reculer, contenir », formé sur premere, « presser ».
  etymons: [{ dictId: latin, headword: reprimere, meaning: contenir }, { dictId: latin, headword: premere, meaning: presser }]
  synonyms: [contenir, retenir, refréner, étouffer]
  family: [répression, répressif, irrépressible]
- headword: reptile
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🦎
  levels:
    1: Animal à la peau sèche couverte d'écailles, comme le serpent, le lézard ou le crocodile.
    2: Animal à écailles qui respire avec des poumons et pond le plus souvent des œufs.
    3: Vertébré à peau écailleuse, à respiration pulmonaire et à température variable.
    4: Vertébré écailleux qui rampe ou marche près du sol, et que l'imaginaire associe à la froideur.
    5: Vertébré à écailles cornées dont la chaleur dépend du milieu. À la différence de l'« amphibien », il se développe sans stade larvaire aquatique.
    6: En zoologie, amniote ectotherme à écailles. La cladistique juge ce groupe paraphylétique, les crocodiles étant plus proches des oiseaux que des lézards.
    7: Le latin biblique nommait ainsi tout ce qui rampe ; les naturalistes ont restreint le terme aux vertébrés écailleux à poumons, en écartant les batraciens au XIXe siècle.
  childExample: La tortue est un reptile, comme le lézard et le serpent.
  example: Le crocodile marin est le plus gros reptile vivant, loin devant les varans et les pythons.
  plainEtymology: Vient d'un mot latin qui veut dire « qui rampe ».
  etymology: Du latin reptilis, « rampant », dérivé de repere, « ramper ».
  etymons: [{ dictId: latin, headword: reptilis, meaning: rampant }, { dictId: latin, headword: repere, meaning: ramper }]
  family: [reptilien, reptation]
- headword: république
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Pays sans roi, où l'on vote pour choisir ceux qui dirigent, comme la France.
    2: Façon de gouverner un pays avec des dirigeants élus pour un temps limité.
    3: Régime politique dans lequel le pouvoir n'est pas héréditaire et s'exerce au nom du peuple.
    4: Régime sans monarque où l'État est l'affaire de tous ; en France, le mot évoque aussi l'égalité et la laïcité.
    5: État dont le chef ne tient pas sa charge de la naissance. Ne se confond pas avec « démocratie », puisque Venise fut aristocratique et que des royaumes sont démocratiques.
    6: En théorie politique, gouvernement où la souveraineté appartient à tout ou partie du peuple ; Montesquieu donne la vertu pour principe à sa forme démocratique.
    7: La « chose publique » des Romains désigne encore chez Bodin tout État bien ordonné, même royal ; les révolutions du XVIIIe siècle imposent le sens de régime opposé à la monarchie.
  childExample: La France n'a plus de roi, c'est une république.
  example: En 1946, les Italiens abolirent la monarchie et choisirent la république.
  plainEtymology: Vient de deux mots latins qui veulent dire « la chose de tous ».
  etymology: Du latin res publica, « chose publique », de res, « chose », et publicus, « qui concerne le peuple ».
  etymons: [{ dictId: latin, headword: res, meaning: chose }, { dictId: latin, headword: publicus, meaning: public }]
  family: [républicain, républicanisme, public]
- headword: requinquer
  partOfSpeech: verb
  register: familiar
  minLevel: 4
  levels:
    1: Redonner des forces, comme un chocolat chaud après une longue marche dans le froid.
    2: Remettre en forme quelqu'un de fatigué ou de malade.
    3: Rendre à une personne ses forces et son entrain.
    4: Remettre d'aplomb, au physique comme au moral ; le mot a une chaleur bonhomme.
    5: Redonner vite de la vigueur à quelqu'un et, par image, à une entreprise. Dit un regain de forme, sans la disparition du mal qu'implique « guérir ».
    6: Rétablir les forces. Étranger au vocabulaire médical, ce verbe expressif sert à la presse sportive ou politique pour peindre l'effet d'un succès sur un camp affaibli.
    7: Il se disait par moquerie des vieilles personnes qui se paraient pour sembler jeunes ; de la belle apparence retrouvée, le sens a glissé à la santé rendue.
  childExample: Tu es épuisé, cette bonne soupe va te requinquer.
  example: Huit jours au grand air ont suffi à le requinquer après sa grippe.
  plainEtymology: Voulait dire autrefois « se faire beau avec des habits neufs ».
  etymology: Origine discutée, peut-être picarde ; le verbe a d'abord signifié « parer, rhabiller de neuf ».
  synonyms: [ragaillardir, revigorer, remonter, ravigoter]
- headword: réquisitoire
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Au tribunal, discours de celui qui accuse et demande une punition.
    2: Discours dans lequel le procureur dit ce qu'il reproche à l'accusé.
    3: Exposé par lequel le ministère public développe l'accusation et demande l'application de la loi.
    4: Discours d'accusation qui accumule les charges, avec une sévérité destinée à emporter la conviction.
    5: Discours du procureur et, par extension, dénonciation méthodique. Contraire du « plaidoyer », il argumente davantage que la « diatribe ».
    6: En procédure pénale, acte par lequel le parquet formule ses demandes ; dit introductif, il saisit le juge d'instruction, et définitif, il propose le renvoi ou le non-lieu.
    7: Simple acte de requête dans l'ancienne procédure, le terme s'est attaché à la parole accusatrice du parquet, puis à tout écrit qui instruit le procès d'un homme ou d'une institution.
  childExample: À la fin de son réquisitoire, le procureur demande la prison pour le voleur.
  example: Au terme de son réquisitoire, l'avocat général réclama vingt ans de réclusion.
  otherSenses:
    - { minLevel: 4, text: "Texte ou discours qui dénonce avec force une personne, une idée ou une institution." }
  plainEtymology: Vient d'un verbe latin qui veut dire « réclamer ».
  etymology: Formé sur le participe du latin requirere, « rechercher, réclamer ».
  etymons: [{ dictId: latin, headword: requirere, meaning: réclamer }]
  synonyms: [accusation, réquisition]
  family: [requérir, requête, réquisition]
- headword: résignation
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Quand tu soupires « tant pis » et que tu acceptes ce qui te déplaît.
    2: Fait d'accepter une chose pénible parce qu'on pense ne rien pouvoir y changer.
    3: Attitude de celui qui se soumet sans protester à un sort jugé inévitable.
    4: Soumission triste à l'inévitable, tenue tantôt pour de la sagesse, tantôt pour un manque de courage.
    5: Abandon de la lutte devant un mal qu'on continue de déplorer. Il lui manque l'adhésion que comporte le « consentement ».
    6: Renoncement à agir sur son sort. En psychologie, on la dit acquise, après Seligman, lorsque des épreuves incontrôlables ont appris au sujet que tout effort est inutile.
    7: D'abord abandon juridique d'une charge ou d'un bénéfice, puis remise de soi à Dieu, le mot s'est laïcisé en acceptation passive du malheur.
  childExample: Comprenant qu'il ne servait à rien de protester, Tom éteignit la télévision avec résignation.
  example: Après des années de lutte inutile, la colère avait fait place à la résignation.
  plainEtymology: Vient d'un verbe latin qui veut dire « annuler, rendre ».
  etymology: Du latin médiéval resignatio, « abandon », de resignare, « décacheter, annuler, rendre ».
  etymons: [{ dictId: latin, headword: resignatio, meaning: abandon }, { dictId: latin, headword: resignare, meaning: décacheter }]
  synonyms: [soumission, fatalisme, renoncement]
  family: [résigner, résigné]
- headword: résilience
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Force d'aller mieux après un grand malheur, comme l'herbe écrasée qui se redresse.
    2: Capacité à se remettre d'un moment très difficile.
    3: Aptitude d'une personne à se reconstruire après un traumatisme.
    4: Faculté de reprendre le cours de sa vie après un choc, sans que la blessure soit niée ni effacée.
    5: Capacité d'un être ou d'un système à se rétablir après une épreuve. La « résistance » s'oppose au coup ; elle suppose qu'on l'a reçu et surmonté.
    6: Aptitude à se relever d'une perturbation. En écologie, depuis Holling, ampleur du choc qu'un écosystème peut absorber sans basculer dans un autre état.
    7: Terme de mécanique des matériaux, ce nom du rebond a été appliqué à la reconstruction psychique, sens que Boris Cyrulnik a popularisé en France, avant de gagner les politiques publiques.
  childExample: Après son grave accident, Inès a retrouvé le goût de vivre grâce à sa résilience.
  example: Les psychologues étudient la résilience des enfants qui se reconstruisent après une guerre.
  otherSenses:
    - { minLevel: 5, text: "En physique, capacité d'un matériau à absorber l'énergie d'un choc." }
  plainEtymology: Vient, par l'anglais, d'un verbe latin qui veut dire « rebondir ».
  etymology: De l'anglais resilience, formé sur le latin resilire, « rebondir », de salire, « sauter ».
  etymons: [{ dictId: latin, headword: resilire, meaning: rebondir }, { dictId: latin, headword: salire, meaning: sauter }]
  family: [résilient, résilier]
- headword: résistance
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Quand on ne se laisse pas faire, comme des chevaliers qui défendent leur château.
    2: Action de se défendre et de refuser de céder.
    3: Opposition à une attaque, à une contrainte ou à une autorité.
    4: Refus actif de plier devant plus fort que soi, souvent auréolé de courage.
    5: Force qu'un corps ou une volonté oppose à une action subie. Défensive et durable, elle diffère de la « révolte », qui éclate et prend l'initiative.
    6: En droit politique, opposition à un pouvoir devenu oppressif, que la Déclaration de 1789 range parmi les droits naturels avec la liberté, la propriété et la sûreté.
    7: Nom de toute force contraire, en mécanique comme en psychanalyse, le mot a reçu de la lutte clandestine des années 1940 une valeur morale qui marque depuis ses emplois politiques.
  childExample: Le voleur s'est laissé arrêter sans opposer de résistance.
  example: L'envahisseur se heurta à la résistance acharnée des habitants.
  otherSenses:
    - { minLevel: 2, text: "Capacité à supporter la fatigue, les chocs ou l'usure." }
    - { minLevel: 2, text: "Avec une majuscule, lutte secrète contre l'occupant pendant la Seconde Guerre mondiale." }
    - { minLevel: 3, text: "Grandeur, mesurée en ohms, qui indique combien un conducteur freine le courant ; composant ayant cet effet." }
  plainEtymology: Vient d'un verbe latin qui veut dire « tenir tête ».
  etymology: Dérivé de résister, du latin resistere, « s'arrêter, tenir tête ».
  etymons: [{ dictId: latin, headword: resistere, meaning: tenir tête }]
  synonyms: [opposition, défense, lutte]
  family: [résister, résistant, irrésistible]
- headword: résister
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Tenir bon, comme la maison de briques quand le loup souffle dessus.
    2: Ne pas céder ou ne pas casser face à une force.
    3: Supporter sans fléchir l'action d'une force, ou s'opposer à une attaque.
    4: Tenir ferme sous une pression qui dure, par solidité naturelle ou par volonté.
    5: Ne pas céder à un choc, à un ennemi ou, pour une thèse, à l'examen. N'implique pas l'offensive, contrairement à « combattre ».
    6: Demeurer intact sous une action hostile ; en microbiologie, se dit d'une bactérie qui continue de croître en présence d'un antibiotique.
    7: Le verbe latin signifiait s'arrêter, puis faire face ; l'idée de tenir sa position unit encore l'inertie de la matière, la fermeté morale et le refus politique.
  childExample: Notre cabane est assez solide pour résister au vent.
  example: La citadelle put résister six mois aux assauts de l'ennemi.
  otherSenses:
    - { minLevel: 2, text: "Ne pas se laisser entraîner par une envie." }
  plainEtymology: Vient d'un verbe latin qui veut dire « s'arrêter pour faire face ».
  etymology: Du latin resistere, « tenir tête », formé sur sistere, « se placer, s'arrêter ».
  etymons: [{ dictId: latin, headword: resistere, meaning: tenir tête }, { dictId: latin, headword: sistere, meaning: s'arrêter }]
  synonyms: [tenir, supporter]
  family: [résistance, résistant, irrésistible]
- headword: respiration
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🫁
  levels:
    1: L'air qui entre et sort par ton nez, pendant que ta poitrine se gonfle et se dégonfle.
    2: Action de faire entrer l'air dans ses poumons, puis de le rejeter.
    3: Fonction par laquelle un être vivant absorbe du dioxygène et rejette du dioxyde de carbone.
    4: Va-et-vient vital de l'air dans le corps, dont le rythme trahit l'effort, le calme ou l'émotion.
    5: Alternance de l'inspiration et de l'expiration ; au figuré, pause bienfaisante. Nomme la fonction entière, quand « souffle » désigne surtout l'air expiré.
    6: En biologie, ensemble des échanges gazeux d'un organisme et, dans la cellule, oxydation des nutriments par laquelle les mitochondries produisent l'ATP.
    7: Les Anciens croyaient que ce mouvement de l'air servait à rafraîchir le cœur ; Lavoisier y reconnut une combustion lente, faisant du souffle vital un phénomène chimique.
  childExample: Je retiens ma respiration avant de plonger sous l'eau.
  example: Le médecin écoute la respiration sifflante du petit asthmatique.
  plainEtymology: Vient d'un verbe latin qui veut dire « souffler ».
  etymology: Du latin respiratio, qui remonte à spirare, « souffler ».
  etymons: [{ dictId: latin, headword: respiratio, meaning: respiration }, { dictId: latin, headword: spirare, meaning: souffler }]
  synonyms: [souffle, haleine, ventilation]
  family: [respirer, respiratoire, irrespirable]
- headword: resplendir
  partOfSpeech: verb
  register: formal
  minLevel: 3
  levels:
    1: Briller très fort, comme une couronne d'or en plein soleil.
    2: Briller d'une lumière vive et belle.
    3: Répandre ou renvoyer une lumière éclatante.
    4: Jeter un éclat magnifique qui force l'admiration ; se dit aussi d'un visage heureux.
    5: Briller avec ampleur et, au figuré, rayonner de joie ou de santé. L'éclat est plein et continu, alors que « scintiller » le suppose intermittent.
    6: Rayonner de lumière. Dans la langue biblique, le verbe signale la gloire divine, ainsi sur le visage du Christ lors de la Transfiguration.
    7: Présent dès l'ancien français, où l'épopée le dit des armes au soleil, il exprime un éclat souverain, accordé à une esthétique médiévale qui identifie beauté et lumière.
  childExample: Le soleil fait resplendir la couronne d'or de la reine.
  example: On voyait resplendir au couchant les coupoles dorées de la ville.
  plainEtymology: Vient d'un verbe latin qui veut dire « briller ».
  etymology: Du latin resplendere, « renvoyer la lumière », de splendere, « briller ».
  etymons: [{ dictId: latin, headword: resplendere, meaning: renvoyer la lumière }, { dictId: latin, headword: splendere, meaning: briller }]
  synonyms: [briller, rayonner, flamboyer]
  family: [resplendissant, splendeur, splendide]
- headword: ressasser
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Penser encore et encore à la même chose, comme à une dispute qui tourne dans ta tête.
    2: Repenser sans arrêt aux mêmes choses, ou les redire toujours.
    3: Revenir continuellement, en esprit ou en paroles, sur les mêmes sujets.
    4: Retourner sans fin des soucis ou des griefs, d'une manière stérile et lassante.
    5: Repasser indéfiniment les mêmes idées. Couvre la pensée, comme « ruminer », et la parole, comme « rabâcher », en y ajoutant une note d'obsession.
    6: Reprendre sans progresser. La critique applique le verbe aux écritures qui font de la redite une forme, comme celles de Beckett ou de Thomas Bernhard.
    7: Repasser la farine au sas, puis examiner minutieusement ; l'image a perdu l'idée du tri pour ne retenir que le retour inlassable de la même matière.
  childExample: Arrête de ressasser cette dispute, pense à autre chose !
  example: Il passe ses nuits à ressasser les mêmes vieux griefs.
  plainEtymology: Voulait dire « repasser la farine dans un tamis ».
  etymology: De re- et sasser, « tamiser », dérivé de sas, « tamis », qui remonte au latin saeta, « crin ».
  etymons: [{ dictId: latin, headword: saeta, meaning: crin }]
  synonyms: [ruminer, remâcher, rabâcher]
  childSynonyms: [répéter]
  family: [ressassement, sas, sasser]
- headword: ressentiment
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Colère qu'on garde longtemps dans son cœur contre quelqu'un qui a été injuste.
    2: Fait d'en vouloir encore à une personne pour le mal qu'elle a fait.
    3: Souvenir amer d'un tort subi, accompagné d'hostilité envers son auteur.
    4: Animosité sourde, entretenue par la mémoire d'une humiliation et le désir de revanche.
    5: Amertume durable née d'une offense. Plus diffus que la « rancune », il peut viser un groupe ou l'ordre social tout entier.
    6: Chez Nietzsche, haine des impuissants qui, faute de pouvoir agir, se vengent en imagination et déclarent mauvaises les valeurs des forts.
    7: La langue classique nommait ainsi tout souvenir vif, y compris la gratitude ; restreint à la mémoire hostile des offenses, le mot est passé tel quel dans la philosophie allemande.
  childExample: Puni à la place de son frère, Hugo garde du ressentiment contre lui.
  example: Vingt ans après son renvoi, il nourrissait encore un vif ressentiment envers son patron.
  plainEtymology: Vient du verbe « ressentir ».
  etymology: Dérivé de ressentir, formé sur sentir, du latin sentire, « percevoir, éprouver ».
  etymons: [{ dictId: latin, headword: sentire, meaning: éprouver }]
  synonyms: [rancune, rancœur, animosité]
  family: [ressentir, sentiment, sentir]
- headword: résumer
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Raconter une longue histoire en quelques phrases, en gardant le plus important.
    2: Redire l'essentiel avec moins de mots.
    3: Présenter brièvement les idées principales d'un texte, d'un discours ou d'une situation.
    4: Condenser un propos en restant fidèle à son sens, sans y mêler son avis.
    5: Rendre l'essentiel sous une forme brève. Exige de reformuler et de hiérarchiser, alors qu'on peut « abréger » par de simples coupes.
    6: Réduire une information à ses traits principaux ; en statistique, représenter une série par quelques indicateurs, tels que la médiane et l'écart type.
    7: Du latin « reprendre », sens conservé par l'anglais resume, le verbe s'est spécialisé dans les écoles médiévales, où l'on reprenait sommairement un argument avant d'y répondre.
  childExample: Peux-tu résumer ce long film en trois phrases ?
  example: Les candidats doivent résumer en deux cents mots un texte de quatre pages.
  otherSenses:
    - { minLevel: 4, text: "« Se résumer à », c'est se réduire à, consister seulement en." }
  plainEtymology: Vient d'un verbe latin qui veut dire « reprendre ».
  etymology: Du latin resumere, « reprendre », formé sur sumere, « prendre ».
  etymons: [{ dictId: latin, headword: resumere, meaning: reprendre }, { dictId: latin, headword: sumere, meaning: prendre }]
  synonyms: [condenser, récapituler, abréger, synthétiser]
  childSynonyms: [raccourcir]
  family: [résumé, présumer]
- headword: réticent
  partOfSpeech: adjective
  minLevel: 5
  forms: [réticente]
  levels:
    1: Qui n'a pas très envie de dire oui, comme toi devant un plat inconnu.
    2: Qui hésite à accepter quelque chose.
    3: Qui montre de la réserve et peu d'empressement à donner son accord.
    4: Qui laisse deviner sa méfiance ou son désaccord sans aller jusqu'au refus.
    5: Qui tarde à consentir parce qu'il a des réserves. Il penche déjà vers le non, alors que l'« indécis » ne penche d'aucun côté.
    6: Qui se retient d'adhérer ou de parler. En psychiatrie, se dit du patient qui, par méfiance, tait délibérément une partie de ses pensées.
    7: Tiré de « réticence », omission volontaire et figure du discours interrompu, l'adjectif a glissé du silence à l'hésitation, évolution longtemps blâmée par les puristes.
  childExample: Papa est réticent à l'idée d'adopter un chien, mais il n'a pas dit non.
  example: D'abord réticent à prêter une telle somme, le banquier se laissa convaincre.
  plainEtymology: Vient d'un verbe latin qui veut dire « se taire ».
  etymology: Tiré de réticence, qui remonte au latin reticere, « garder pour soi », de tacere, « se taire ».
  etymons: [{ dictId: latin, headword: reticere, meaning: garder pour soi }, { dictId: latin, headword: tacere, meaning: se taire }]
  synonyms: [hésitant, réservé]
  family: [réticence, tacite, taire]
- headword: rétorquer
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Répondre aussitôt à un reproche, comme quand tu lances « toi aussi ! ».
    2: Répondre vivement pour montrer qu'on n'est pas d'accord.
    3: Opposer une réponse immédiate à une remarque ou à une critique.
    4: Répondre du tac au tac, d'un ton souvent sec, pour reprendre l'avantage.
    5: Renvoyer une objection à son interlocuteur. Plus combatif que « répondre », il reste verbal, quand « riposter » s'étend aux actes.
    6: Répliquer ; en théorie de l'argumentation, retourner contre l'adversaire la raison même dont il s'est servi, en montrant qu'elle ruine sa position.
    7: Tordre en arrière, selon le latin ; ce terme de la dispute savante, où l'on retournait un argument, s'est affaibli en verbe de dialogue introduisant une réponse vive.
  childExample: Si tu dis que je suis lent, je vais te rétorquer que tu l'es encore plus.
  example: À ceux qui le trouvaient trop jeune, il aimait rétorquer que ce défaut passerait vite.
  plainEtymology: Vient d'un verbe latin qui veut dire « retourner ».
  etymology: Du latin retorquere, « tourner en arrière », de torquere, « tordre ».
  etymons: [{ dictId: latin, headword: retorquere, meaning: tourner en arrière }, { dictId: latin, headword: torquere, meaning: tordre }]
  synonyms: [répliquer, répondre, riposter, objecter]
  family: [rétorsion, retors]
- headword: revendiquer
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Demander bien fort ce qu'on pense mériter, comme sa part du gâteau.
    2: Réclamer une chose à laquelle on estime avoir droit.
    3: Demander avec force la reconnaissance d'un droit ou l'attribution d'un bien.
    4: Réclamer hautement comme un dû, souvent au nom d'un groupe et de la justice.
    5: Exiger ce qu'on tient pour sien et, par extension, assumer un acte ou une identité. On invoque un droit, là où « solliciter » attend une faveur.
    6: En droit des biens, agir en justice pour faire reconnaître sa propriété sur une chose et l'obtenir de celui qui la détient.
    7: Sa première syllabe cache le nom latin de la chose, que réclamait le propriétaire romain ; le mouvement ouvrier a étendu cette exigence d'un dû aux droits encore à conquérir.
  childExample: Les élèves ont fait des pancartes pour revendiquer le droit de jouer au ballon.
  example: Les ouvrières se mirent en grève pour revendiquer l'égalité des salaires.
  otherSenses:
    - { minLevel: 4, text: "Déclarer qu'on est l'auteur d'un acte ; assumer ouvertement une idée ou une origine." }
  plainEtymology: Vient de mots latins qui veulent dire « réclamer une chose ».
  etymology: Formé d'après revendication, du latin juridique rei vindicatio, « réclamation d'une chose », de vindicare, « réclamer en justice ».
  etymons: [{ dictId: latin, headword: vindicare, meaning: réclamer en justice }]
  synonyms: [réclamer, exiger]
  family: [revendication, revendicatif]
- headword: révolte
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Quand des gens en colère refusent tous ensemble d'obéir à leur chef.
    2: Mouvement de personnes qui se dressent contre ceux qui les commandent.
    3: Soulèvement collectif, souvent violent, contre l'autorité établie.
    4: Explosion de refus devant un pouvoir ressenti comme injuste, plus spontanée que calculée.
    5: Soulèvement d'un groupe ou sursaut d'une conscience. Elle rejette un ordre sans nécessairement le remplacer, ce que prétend faire la « révolution ».
    6: Pour l'historien de l'Ancien Régime, prise d'armes populaire, souvent dirigée contre l'impôt ou la cherté du grain, qui épargne d'ordinaire la personne du roi.
    7: Volte-face et changement de camp à l'origine, le mot en vient à dire l'insoumission ; Camus en fait, en 1951, le refus par lequel l'homme affirme une dignité commune.
  childExample: Spartacus a mené la révolte des esclaves contre Rome.
  example: Le nouvel impôt déclencha une révolte paysanne, vite écrasée par les troupes du roi.
  otherSenses:
    - { minLevel: 3, text: "Vive indignation devant ce qui paraît injuste." }
  plainEtymology: Vient d'un verbe italien qui veut dire « retourner ».
  etymology: Tiré de révolter, de l'italien rivoltare, « retourner », qui remonte au latin revolvere, « rouler en arrière ».
  etymons: [{ dictId: latin, headword: revolvere, meaning: rouler en arrière }]
  synonyms: [rébellion, soulèvement, insurrection]
  family: [révolter, révoltant, révolté]
- headword: révolution
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Quand un peuple chasse ceux qui le dirigent et change toutes les règles du pays.
    2: Changement brusque et complet de la façon dont un pays est gouverné.
    3: Renversement d'un régime politique, qui transforme en profondeur la société.
    4: Rupture radicale, souvent violente, avec l'ordre établi, portée par l'espoir d'un monde nouveau.
    5: Renversement d'un ordre politique et, par extension, bouleversement technique ou moral. Elle change les fondements, que la « réforme » conserve en les corrigeant.
    6: En sociologie historique, transformation rapide de l'État et des rapports de classes sous la poussée populaire, distincte du coup d'État, qui ne remplace que les gouvernants.
    7: Le mot disait le retour d'un astre à son point de départ ; appliqué aux vicissitudes des États, il prend avec 1789 le sens inverse de rupture irréversible et fondatrice.
  childExample: Le peuple a fait la révolution et le roi a perdu son trône.
  example: La révolution de 1848 renversa Louis-Philippe et instaura la république.
  otherSenses:
    - { minLevel: 3, text: "Transformation profonde dans les sciences, les techniques ou les mœurs." }
    - { minLevel: 3, text: "Tour complet d'un astre autour d'un autre." }
  plainEtymology: Vient d'un mot latin qui veut dire « retour, tour complet ».
  etymology: Du bas latin revolutio, « retour, cycle », de revolvere, « rouler en arrière ».
  etymons: [{ dictId: latin, headword: revolutio, meaning: retour }, { dictId: latin, headword: revolvere, meaning: rouler en arrière }]
  synonyms: [renversement, bouleversement]
  family: [révolutionnaire, révolutionner, révolu]
- headword: rhétorique
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: L'art de bien choisir ses mots pour convaincre, comme un avocat devant le juge.
    2: Art de faire de beaux discours qui persuadent.
    3: Ensemble des techniques qui permettent de s'exprimer de façon persuasive.
    4: Art de persuader par la parole, admiré pour sa puissance et soupçonné de préférer l'effet à la vérité.
    5: Technique du discours efficace et, péjorativement, emphase creuse. Elle s'enseigne comme une méthode, tandis que l'« éloquence » peut être un don.
    6: Discipline du discours persuasif, divisée par les Anciens en invention, disposition, élocution, mémoire et action ; Aristote en fonde les preuves sur l'ethos, le pathos et le logos.
    7: Né selon la tradition dans les procès de Sicile, l'art de persuader s'est peu à peu restreint à l'étude des figures, avant que Perelman le rende à l'argumentation.
  childExample: Les jeunes Romains étudiaient la rhétorique pour apprendre à faire des discours.
  example: La métaphore et l'hyperbole figurent dans tous les traités de rhétorique.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 4, text: "Qui relève de l'art du discours ; se dit d'une question qui n'attend pas de réponse." }
  plainEtymology: Vient d'un mot grec qui veut dire « orateur ».
  etymology: Du latin rhetorica, pris au grec ῥητορική, « art oratoire », de ῥήτωρ, « orateur ».
  etymons: [{ dictId: latin, headword: rhetorica, meaning: art oratoire }, { dictId: greek, headword: ῥήτωρ, meaning: orateur }]
  synonyms: [éloquence, art oratoire]
  family: [rhéteur, rhétoricien]
- headword: ribambelle
  partOfSpeech: noun
  gender: feminine
  register: familiar
  minLevel: 4
  levels:
    1: Longue file, comme tous les canetons qui suivent leur maman.
    2: Longue suite de personnes, d'animaux ou de choses.
    3: Grand nombre d'êtres ou d'objets qui se suivent, en particulier d'enfants.
    4: Suite nombreuse et un peu désordonnée, que l'on regarde avec amusement.
    5: File qui n'en finit pas et, par extension, grande quantité. Plus gaie que la « kyrielle », volontiers réservée aux plaintes et aux ennuis.
    6: Longue suite. En grammaire, nom collectif qui sert de quantifieur et permet d'accorder le verbe avec lui ou avec son complément pluriel.
    7: D'origine obscure, ce nom de la longue série se prenait d'abord en mauvaise part, pour des injures par exemple ; son association aux enfants l'a rendu affectueux.
  childExample: La cane traverse le chemin, suivie d'une ribambelle de canetons.
  example: L'aïeule arriva, traînant derrière elle une joyeuse ribambelle de petits-enfants.
  otherSenses:
    - { minLevel: 2, text: "Guirlande de figures découpées dans une bande de papier plié." }
  plainEtymology: Vient peut-être d'une ancienne forme du mot « ruban ».
  etymology: Origine discutée ; on y a vu le mot dialectal riban, « ruban », joint à un radical expressif évoquant le balancement.
  synonyms: [kyrielle, flopée, cortège]
  childSynonyms: [file, suite]
- headword: rigolo
  partOfSpeech: adjective
  register: familiar
  minLevel: 2
  emoji: 😄
  forms: [rigolote]
  levels:
    1: Qui fait rire, comme un clown qui perd son pantalon.
    2: Qui amuse et donne envie de rire.
    3: Qui provoque le rire ou le sourire par sa drôlerie.
    4: Amusant d'une façon simple et sans prétention, parfois seulement curieux ou inattendu.
    5: Qui fait rire ou qui intrigue plaisamment. Désigne une gaieté bon enfant, sans la finesse que suppose « spirituel ».
    6: Équivalent familier d'« amusant », cité en morphologie pour son féminin en -ote, dont le t vient d'une analogie avec les adjectifs en -ot.
    7: Formé dans le parler populaire du XIXe siècle au sens de « drôle », il suit, comme nom, la pente de « plaisantin », de l'amuseur à l'homme peu sérieux.
  childExample: Ce clown est trop rigolo avec ses grimaces !
  example: Il est rigolo, ton copain, on a ri toute la soirée.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Personne qui fait rire, ou que l'on ne prend pas au sérieux." }
  plainEtymology: Vient du verbe « rigoler ».
  etymology: Dérivé de rigoler, « s'amuser », avec le suffixe populaire -o.
  synonyms: [drôle, amusant, marrant, comique]
  family: [rigoler, rigolade, rigolard]
- headword: rigoureux
  partOfSpeech: adjective
  minLevel: 4
  forms: [rigoureuse]
  levels:
    1: Qui fait tout avec grand soin, comme un élève qui vérifie chaque calcul.
    2: Très précis et très sérieux, sans rien laisser au hasard.
    3: Qui procède avec exactitude, logique et méthode.
    4: Qui ne tolère aucune approximation, au prix d'une exigence parfois austère.
    5: D'une exactitude inflexible. Qualifie la solidité de la démarche entière, quand « minutieux » ne vise que le soin du détail.
    6: En mathématiques, se dit d'une preuve dont chaque étape découle des définitions et des axiomes, sans appel à l'intuition, idéal imposé en analyse par Cauchy et Weierstrass.
    7: La raideur latine, celle du gel, a fourni l'âpreté du climat et la dureté du juge ; transportée au raisonnement, cette inflexibilité est devenue l'éloge de l'exactitude.
  childExample: Un savant doit être rigoureux et vérifier chaque mesure.
  example: Son raisonnement est si rigoureux qu'on n'y trouve pas la moindre faille.
  otherSenses:
    - { minLevel: 3, text: "Très froid et dur à supporter, en parlant d'un hiver ou d'un climat." }
    - { minLevel: 4, text: "D'une grande sévérité, en parlant d'une règle ou d'une sanction." }
  plainEtymology: Vient d'un mot latin qui veut dire « raideur ».
  etymology: Du latin tardif rigorosus, dérivé de rigor, « raideur, dureté ».
  etymons: [{ dictId: latin, headword: rigorosus, meaning: rigide }, { dictId: latin, headword: rigor, meaning: raideur }]
  synonyms: [précis, exact, méthodique, strict]
  family: [rigueur, rigoureusement, rigorisme]
- headword: rime
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Le même son à la fin de deux mots, comme dans « bateau » et « gâteau ».
    2: Son qui revient à la fin de plusieurs vers d'un poème.
    3: Répétition, en fin de vers, de la dernière voyelle accentuée et des sons qui la suivent.
    4: Écho sonore entre des fins de vers, dit pauvre, suffisant ou riche, qui rapproche aussi le sens des mots.
    5: Identité des sons terminant deux vers et, par métonymie, la poésie. Exige l'accord des consonnes qui suivent la voyelle, dont l'« assonance » se dispense.
    6: En métrique, homophonie finale qui structure la strophe selon un schéma plat, croisé ou embrassé ; la règle classique fait alterner terminaisons masculines et féminines.
    7: Étranger aux règles du vers antique, le retour des sons finaux se répand avec l'hymne latine et supplante l'assonance épique ; Verlaine en dénonce les torts, le vers libre s'en affranchit.
  childExample: Pour finir mon poème, je cherche une rime avec « souris ».
  example: Dans ce quatrain, « rivage » et « sauvage » forment une rime riche.
  plainEtymology: Vient peut-être d'un vieux mot germanique qui voulait dire « rangée, nombre ».
  etymology: Origine discutée ; on hésite entre un mot germanique signifiant « série, nombre » et le latin rhythmus, « cadence ».
  family: [rimer, rimeur, rimailleur]
- headword: riposter
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Attaquer à ton tour, comme quand tu renvoies une boule de neige.
    2: Répondre tout de suite à une attaque par une autre.
    3: Rendre immédiatement à un adversaire ses coups ou ses paroles blessantes.
    4: Réagir à une agression avec promptitude et vigueur, en se posant en offensé.
    5: Rendre coup pour coup, par les armes ou par les mots. La réaction est immédiate, alors que « se venger » peut attendre des années.
    6: En escrime, porter une attaque aussitôt après avoir paré ; au fleuret, la parade réussie donne la priorité à ce coup.
    7: Venu du nom italien de la réponse, le verbe dit la réaction vive de la langue comme de l'épée, témoin d'une culture qui pensait la conversation en duel.
  childExample: Arrosée par son frère, Zoé remplit un seau pour riposter.
  example: Les soldats avaient ordre de ne tirer que pour riposter à une attaque.
  plainEtymology: Vient d'un mot italien qui veut dire « réponse ».
  etymology: Dérivé de riposte, de l'italien risposta, « réponse », qui remonte au latin respondere.
  etymons: [{ dictId: latin, headword: respondere, meaning: répondre }]
  synonyms: [contre-attaquer, répliquer, répondre]
  family: [riposte]
- headword: rivage
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🏖️
  levels:
    1: Le bord de la mer, là où les vagues viennent mouiller tes pieds.
    2: Bande de terre qui borde la mer ou un grand lac.
    3: Partie de la terre située au contact d'une vaste étendue d'eau.
    4: Lisière de la terre et des flots, qui évoque le départ, le retour ou les pays lointains.
    5: Bord de mer et, en poésie, contrée. Se distingue de la « rive », propre aux cours d'eau, et du « littoral », zone plus large.
    6: En droit français, bande côtière que la mer couvre et découvre jusqu'aux plus hautes eaux ; elle appartient au domaine public maritime.
    7: Longtemps dit des fleuves autant que de la mer, jusqu'aux bords infernaux de la tragédie classique, ce dérivé de « rive » s'est spécialisé pour la frange maritime des terres.
  childExample: Les vagues déposent des coquillages sur le rivage.
  example: Les naufragés regagnèrent le rivage à la nage.
  plainEtymology: Vient du mot « rive », le bord de l'eau.
  etymology: Dérivé de rive, du latin ripa, « bord d'un cours d'eau ».
  etymons: [{ dictId: latin, headword: ripa, meaning: rive }]
  synonyms: [côte, littoral, bord]
  family: [rive, riverain, rivière, arriver]
- headword: rival
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  forms: [rivale, rivaux]
  levels:
    1: Celui qui veut gagner la même chose que toi, comme la première place d'une course.
    2: Personne qui lutte contre une autre pour obtenir la même chose.
    3: Personne qui dispute à une autre un titre, un avantage ou l'amour de quelqu'un.
    4: Concurrent de force comparable, envers qui l'estime se mêle souvent de jalousie.
    5: Celui qui prétend au même bien qu'un autre, ou qui l'égale. Il veut l'emporter, tandis que l'« ennemi » veut nuire.
    6: Compétiteur pour un même objet. Dans la théorie mimétique de René Girard, c'est le modèle dont on copie le désir et qui devient par là un obstacle.
    7: En latin, voisin qui puise au même ruisseau, et déjà concurrent en amour ; le français a emprunté ce sens galant avant de l'étendre à toute compétition.
  childExample: Le champion a battu son grand rival d'une seconde.
  example: Jaloux, il provoqua en duel le rival qui courtisait la même femme.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui est en concurrence avec un autre, en parlant d'un groupe ou d'un pays." }
  plainEtymology: Vient d'un mot latin qui désignait des voisins partageant le même ruisseau.
  etymology: Du latin rivalis, « riverain », puis « concurrent en amour », de rivus, « ruisseau ».
  etymons: [{ dictId: latin, headword: rivalis, meaning: riverain }, { dictId: latin, headword: rivus, meaning: ruisseau }]
  synonyms: [concurrent, adversaire, compétiteur]
  family: [rivalité, rivaliser]
- headword: robuste
  partOfSpeech: adjective
  minLevel: 3
  emoji: 💪
  levels:
    1: Fort et solide, comme un gros cheval qui tire une charrette sans se fatiguer.
    2: Qui est fort et supporte bien les efforts ou les maladies.
    3: Qui est solidement constitué et résiste à la fatigue ou à l'usure.
    4: D'une solidité à toute épreuve, qui doit plus à la constitution qu'à l'élégance.
    5: Bâti pour résister, qu'il s'agisse d'un corps, d'une machine ou d'une foi. Dit la force qui endure, et « vigoureux » celle qui agit.
    6: Qui résiste aux perturbations ; en statistique, se dit d'un estimateur peu sensible aux valeurs aberrantes, comme la médiane.
    7: Proprement « en bois de chêne », l'adjectif latin disait déjà la force du corps ; sous l'influence de l'anglais, les sciences l'étendent aux résultats qui survivent au changement d'hypothèses.
  childExample: Ce bûcheron robuste porte de gros troncs et n'est jamais malade.
  example: De constitution robuste, elle traversa l'épidémie sans un jour de fièvre.
  plainEtymology: Vient d'un mot latin qui veut dire « solide comme un chêne ».
  etymology: Du latin robustus, « de chêne, solide », dérivé de robur, « chêne rouvre, force ».
  etymons: [{ dictId: latin, headword: robustus, meaning: solide }, { dictId: latin, headword: robur, meaning: chêne }]
  synonyms: [solide, résistant, vigoureux, fort]
  family: [robustesse, robustement, corroborer]
- headword: rôder
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Tourner sans bruit autour d'un endroit, comme un renard près des poules.
    2: Aller et venir quelque part en guettant, d'une façon inquiétante.
    3: Errer aux abords d'un lieu avec des intentions suspectes.
    4: Circuler furtivement, à l'affût d'une occasion, en faisant planer une menace.
    5: Tourner autour d'un lieu en épiant ; au figuré, se dit de la mort ou du danger. Ajoute à « errer » le soupçon d'un mauvais dessein.
    6: Errer de façon suspecte. Dans le récit fantastique ou policier, le verbe installe une présence proche mais non identifiée, ressort de l'attente anxieuse.
    7: Parent de « roue » par l'occitan, il a d'abord dit le fait de tourner çà et là ; la peur du vagabond a chargé cette errance d'une intention malveillante.
  childExample: La nuit, le renard vient rôder autour du poulailler.
  example: La veille du cambriolage, on avait vu un inconnu rôder près de la villa.
  plainEtymology: Vient d'un verbe latin qui veut dire « tourner comme une roue ».
  etymology: De l'ancien occitan rodar, « tourner, aller çà et là », du latin rotare, « faire tourner ».
  etymons: [{ dictId: latin, headword: rotare, meaning: faire tourner }]
  synonyms: [errer, traîner]
  family: [rôdeur, rôdailler]
- headword: roman
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 📖
  levels:
    1: Livre qui raconte une longue histoire inventée, avec des chapitres.
    2: Long récit qui raconte les aventures de personnages imaginaires.
    3: Œuvre de fiction en prose, assez longue, qui suit des personnages à travers une intrigue.
    4: Genre narratif très libre, qui donne à des êtres fictifs l'épaisseur de la vie et explore l'individu comme la société.
    5: Long récit fictif et, par extension, histoire invraisemblable. Il déploie une durée et des intrigues multiples, que la « nouvelle » resserre en un épisode.
    6: En théorie littéraire, fiction narrative sans forme fixe ; Lukács y voit l'épopée d'un monde sans dieux, Bakhtine le lieu où dialoguent les langages sociaux.
    7: Nom de la langue vulgaire opposée au latin, puis du récit écrit dans cette langue, en vers chez Chrétien de Troyes, il désigne enfin la longue fiction en prose.
  childExample: Je lis chaque soir un chapitre de mon roman d'aventures.
  example: Madame Bovary est le roman le plus célèbre de Flaubert.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 3, text: "Se dit de l'art des XIe et XIIe siècles, reconnaissable à ses arcs arrondis." }
    - { partOfSpeech: adjective, minLevel: 4, text: "Se dit des langues issues du latin, comme le français ou l'italien." }
  plainEtymology: Désignait au Moyen Âge la langue de tous les jours, héritée des Romains.
  etymology: De l'ancien français romanz, « langue vulgaire », qui remonte au latin Romanus, « romain ».
  etymons: [{ dictId: latin, headword: Romanus, meaning: romain }]
  synonyms: [récit, fiction]
  family: [romancier, romanesque, romancer, romantique]
- headword: romantisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Façon d'écrire et de peindre d'autrefois, pleine de grands sentiments, de tempêtes et de clairs de lune.
    2: Mouvement d'artistes du XIXe siècle qui donnaient la première place aux émotions.
    3: Mouvement littéraire et artistique du début du XIXe siècle, qui exalte la sensibilité, l'imagination et la nature.
    4: Courant qui oppose aux règles classiques la liberté du créateur et l'expression d'un moi passionné ou mélancolique.
    5: Mouvement européen fondé sur le primat du sentiment ; par extension, tempérament rêveur. Il cherche le singulier et l'infini où le « classicisme » visait l'universel et la mesure.
    6: En histoire littéraire, révolution esthétique de la subjectivité, jalonnée en France par les Méditations de Lamartine en 1820 et la bataille d'Hernani en 1830.
    7: Tiré d'un adjectif signifiant « romanesque », dont le cercle d'Iéna fit un programme, le mot nomme un art moderne de l'intériorité, dressé contre l'imitation des Anciens.
  childExample: Victor Hugo est le plus célèbre écrivain du romantisme français.
  example: Avec Lamartine et Musset, le romantisme fait du moi le cœur de la poésie.
  otherSenses:
    - { minLevel: 3, text: "Caractère d'une personne ou d'une situation sentimentale, qui fait rêver." }
  plainEtymology: Vient de « romantique », qui voulait dire « comme dans un roman ».
  etymology: Dérivé de romantique, adjectif de la famille de roman, dont le sens s'est formé au contact de l'anglais et de l'allemand.
  family: [romantique, roman, préromantisme]
- headword: ronchon
  partOfSpeech: adjective
  register: familiar
  minLevel: 3
  forms: [ronchonne]
  levels:
    1: Qui grogne et n'est jamais content, comme quelqu'un qu'on a réveillé trop tôt.
    2: Qui est de mauvaise humeur et se plaint souvent.
    3: Qui a l'habitude de manifester son mécontentement en grommelant.
    4: Porté à bougonner pour des riens, sans vraie méchanceté ; le reproche est souvent affectueux.
    5: Qui maugrée par humeur ou par habitude. Son mécontentement reste un murmure, loin de l'agressivité du « hargneux ».
    6: Enclin à grommeler ; le trait définit un type comique, le bourru au bon cœur, dont les plaintes cachent mal l'attachement.
    7: Tiré au XIXe siècle de « ronchonner », il peint le mécontent par le bruit qu'il fait, un ronflement, comme « grognon » le peint par le cri du porc.
  childExample: Mon frère est ronchon au réveil, il grogne contre tout le monde.
  example: Toujours ronchon, le gardien nous ouvrit en pestant dans sa barbe.
  plainEtymology: Vient de « ronchonner », parent d'un vieux verbe qui voulait dire « ronfler ».
  etymology: Tiré de ronchonner, mot d'origine dialectale que l'on rattache à l'ancien français ronchier, « ronfler ».
  synonyms: [grognon, bougon, grincheux, râleur]
  family: [ronchonner, ronchonnement, ronchonneur]
- headword: rosée
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Petites gouttes d'eau posées sur l'herbe le matin, même quand il n'a pas plu.
    2: Fines gouttes qui se forment dehors pendant les nuits fraîches.
    3: Vapeur d'eau de l'air qui se condense en gouttelettes sur le sol et les plantes.
    4: Humidité déposée par la nuit, devenue en poésie l'image de la fraîcheur et de ce qui passe vite.
    5: Eau condensée sur les surfaces refroidies. Elle naît sur place, au lieu de tomber comme la « bruine », et reste liquide, contrairement à la gelée blanche.
    6: En météorologie, dépôt liquide formé quand une surface, refroidie par rayonnement nocturne, passe sous la température à laquelle l'air devient saturé.
    7: Longtemps crue tombée du ciel, et figure biblique de la bénédiction, cette eau du matin fut expliquée par Wells, au début du XIXe siècle, comme une condensation.
  childExample: Ce matin, des gouttes de rosée brillent sur la toile d'araignée.
  example: La nuit avait été claire et, à l'aube, la prairie était trempée de rosée.
  plainEtymology: Vient d'un mot latin de même sens, sans rapport avec la rose.
  etymology: D'un dérivé populaire du latin ros, « rosée ».
  etymons: [{ dictId: latin, headword: ros, meaning: rosée }]
  family: [arroser, arrosoir]
- headword: roupiller
  partOfSpeech: verb
  register: familiar
  minLevel: 2
  emoji: 😴
  levels:
    1: Dormir, comme papi qui ronfle dans son fauteuil après le repas.
    2: Dormir, quand on parle entre copains.
    3: Être plongé dans le sommeil, faire un somme.
    4: Dormir tout son soûl, souvent là où il ne faudrait pas ; le ton est moqueur.
    5: Dormir et, au figuré, rester inactif. Suggère un abandon plus lourd et plus sans-gêne que « sommeiller ».
    6: Variante familière de « dormir », qui illustre en sociolinguistique la synonymie de registre ; le fait désigné reste le même, seule change la relation entre les interlocuteurs.
    7: Les anciens dictionnaires le glosent par « sommeiller à demi » ; en passant par l'argot, le verbe a perdu cette atténuation et se dit du sommeil le plus profond.
  childExample: Le chat passe sa journée à roupiller sur le canapé, les yeux bien fermés.
  example: Crevé par sa nuit blanche, il est parti roupiller sous la couette.
  plainEtymology: Imite peut-être le bruit d'une personne qui ronfle.
  etymology: Origine discutée ; on y voit une formation imitant le ronflement, ou un dérivé de roupille, manteau dont le nom vient de l'espagnol.
  synonyms: [dormir, pioncer]
  family: [roupillon, roupilleur]
- headword: rouspéter
  partOfSpeech: verb
  register: familiar
  minLevel: 2
  levels:
    1: Dire en grognant qu'on n'est pas content, comme quand il faut ranger sa chambre.
    2: Se plaindre tout haut de ce qui ne plaît pas.
    3: Exprimer son mécontentement par des protestations.
    4: Protester avec humeur pour de petites contrariétés, souvent en obéissant quand même.
    5: Récriminer à voix haute. Plus sonore que « ronchonner », le verbe n'a pas la gravité de « protester », qui invoque un principe.
    6: Protester familièrement. Dans le discours rapporté, choisir ce verbe disqualifie la plainte d'autrui en la ramenant à un mouvement d'humeur.
    7: Apparu dans la langue populaire du XIXe siècle au sens de regimber, il a donné « rouspétance », mot que la caricature prête aux agents de police devant toute protestation.
  childExample: Arrête de rouspéter et va ranger ta chambre !
  example: Les clients commencent à rouspéter contre la lenteur du service.
  plainEtymology: Vient sans doute d'un vieux verbe qui voulait dire « gronder ».
  etymology: Probablement formé de l'ancien verbe populaire rousser, « gronder », et de péter, « éclater ».
  synonyms: [râler, protester, pester, maugréer]
  family: [rouspéteur, rouspétance]
- headword: royaume
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 👑
  levels:
    1: Le pays d'un roi ou d'une reine, avec ses villes et ses châteaux.
    2: Pays qui a un roi ou une reine à sa tête.
    3: État ou territoire dont le chef porte le titre de roi.
    4: Territoire placé sous une couronne ; le mot garde un parfum d'histoire et de conte.
    5: État d'un roi et, au figuré, domaine où l'on règne en maître. Désigne le pays, tandis que « monarchie » nomme le régime et « royauté » la dignité.
    6: Dans l'ancien droit français, corps politique gouverné par le roi, qui n'en est pas propriétaire ; les lois fondamentales règlent la succession et interdisent d'aliéner le domaine.
    7: Refait sur « royal », le nom du territoire soumis à un roi traduit aussi la basileia des Évangiles, qui désigne moins un lieu que le règne de Dieu.
  childExample: Le roi invita tous les habitants de son royaume au mariage de la princesse.
  example: À la mort de Clovis, ses quatre fils se partagèrent son royaume.
  otherSenses:
    - { minLevel: 3, text: "Lieu ou domaine où quelqu'un, quelque chose domine." }
  plainEtymology: Vient d'un mot latin qui veut dire « gouvernement », transformé d'après « royal ».
  etymology: De l'ancien français reaume, issu du latin regimen, « gouvernement », sous l'influence de l'adjectif royal.
  etymons: [{ dictId: latin, headword: regimen, meaning: gouvernement }]
  family: [roi, royal, royauté, royaliste]
