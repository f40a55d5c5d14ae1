- headword: abandonner
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Partir en laissant quelqu'un tout seul, sans revenir le chercher.
    2: Laisser pour toujours une personne, un animal ou un objet, et ne plus s'en occuper.
    3: Quitter définitivement un être ou un lieu ; cesser de prendre soin de ce dont on avait la charge.
    4: Rompre le lien qui attachait à un être ou à un bien, souvent en manquant à un devoir.
    5: Laisser sans secours ou, au figuré, renoncer à poursuivre. Suppose une rupture complète, là où « délaisser » marque un désintérêt progressif et « quitter » un simple départ.
    6: Se dessaisir d'un bien ou se soustraire à une charge. En droit civil, le meuble que son propriétaire abandonne devient une chose sans maître, que chacun peut acquérir par occupation.
    7: Le verbe a d'abord signifié livrer au pouvoir d'autrui, puis laisser sans protection. La première valeur subsiste au pronominal, où se livrer tout entier exprime la confiance plutôt que la désertion.
  childExample: Il ne faut jamais abandonner son chien au bord de la route.
  example: La coque prenant l'eau, l'équipage dut abandonner le navire.
  otherSenses:
    - { minLevel: 1, text: "Ne pas continuer une course, un jeu ou un projet." }
    - { minLevel: 3, text: "« S'abandonner », se laisser aller à un sentiment, au sommeil." }
  plainEtymology: Vient d'une vieille expression qui voulait dire « laisser au pouvoir de quelqu'un ».
  etymology: Dérivé d'abandon, tiré de l'ancien français « à bandon », « à la merci de », d'origine germanique.
  synonyms: [délaisser, quitter, laisser]
  family: [abandon, abandonné]
- headword: accepter
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Dire oui quand on te propose un cadeau ou une invitation.
    2: Vouloir bien recevoir ou faire ce qui est proposé.
    3: Consentir à prendre ce qui est offert ou à faire ce qui est demandé.
    4: Donner son consentement à une proposition, de bon gré ou faute de mieux.
    5: Recevoir volontairement un don, une charge ou, au figuré, une épreuve. À la différence d'« approuver », le verbe n'implique aucun jugement favorable sur ce à quoi l'on consent.
    6: Donner son agrément à une offre. En droit des obligations, c'est manifester la volonté d'être lié dans les termes proposés, ce qui suffit en principe à former le contrat.
    7: Le latin disait par ce fréquentatif le fait de recevoir régulièrement ; le français a déplacé l'accent de la réception vers le consentement, de sorte qu'on peut recevoir sans accepter.
  childExample: Léa m'invite à sa fête et je vais accepter avec joie.
  example: L'héritier peut accepter la succession ou y renoncer.
  otherSenses:
    - { minLevel: 2, text: "Supporter une situation pénible sans se révolter." }
    - { minLevel: 2, text: "Accueillir quelqu'un dans un groupe, tel qu'il est." }
  plainEtymology: Vient d'un mot latin qui veut dire « recevoir ».
  etymology: Emprunté au latin acceptare, « recevoir », fréquentatif de accipere.
  etymons: [{ dictId: latin, headword: acceptare, meaning: recevoir }]
  synonyms: [admettre, agréer, consentir]
  childSynonyms: [vouloir bien]
  family: [acceptable, acceptation, inacceptable]
- headword: accès
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Le passage ou la porte qui permet d'entrer quelque part.
    2: Possibilité d'entrer dans un lieu ; chemin qui y mène.
    3: Possibilité ou moyen d'atteindre un lieu, d'approcher une personne, d'obtenir un service.
    4: Faculté de parvenir à un lieu ou à un bien, envisagée par rapport aux obstacles qui la limitent.
    5: Voie qui mène à un lieu ; au figuré, possibilité de bénéficier d'un savoir ou d'un droit. Se distingue de l'« accession », qui est le fait de parvenir à une situation.
    6: Possibilité d'atteindre une ressource. En informatique, opération de lecture ou d'écriture, dite séquentielle s'il faut parcourir les données dans l'ordre, directe si l'on rejoint aussitôt l'emplacement voulu.
    7: Le mot hérite du latin une double orientation de l'approche, celle de l'homme qui va vers un lieu et celle du mal qui vient sur lui ; d'où l'entrée et la crise.
  childExample: Une barrière interdit l'accès au chantier.
  example: Dans cette région, bien des villages n'ont pas accès à l'eau potable.
  otherSenses:
    - { minLevel: 3, text: "Poussée brusque et passagère d'une fièvre ou d'un sentiment." }
  plainEtymology: Vient d'un mot latin qui veut dire « approche ».
  etymology: Emprunté au latin accessus, « approche », de accedere, « aller vers ».
  etymons: [{ dictId: latin, headword: accessus, meaning: approche }, { dictId: latin, headword: accedere, meaning: aller vers }]
  synonyms: [entrée, abord, passage]
  family: [accéder, accessible, accession, inaccessible]
- headword: accident
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Un malheur qui arrive sans qu'on le veuille, comme deux voitures qui se cognent.
    2: Événement imprévu qui fait des dégâts ou des blessés.
    3: Événement soudain et involontaire qui entraîne des dommages matériels ou corporels.
    4: Fait fortuit et dommageable qui rompt le cours normal des choses ; le mot exclut l'intention, mais non l'imprudence.
    5: Événement malheureux dû au hasard ou à une erreur ; au figuré, échec isolé. Plus grave que l'« incident », il n'a pas l'ampleur collective de la « catastrophe ».
    6: Fait soudain d'où résulte une lésion. En droit du travail, sa survenue à une date certaine le distingue de la maladie professionnelle, qui procède d'une exposition prolongée.
    7: D'abord tout ce qui survient, en bien comme en mal, le mot s'est restreint au malheur imprévu ; la scolastique, héritière d'Aristote, l'opposait à la substance, qui existe par soi.
  childExample: Deux voitures se sont heurtées, mais l'accident n'a pas fait de blessé.
  example: Sa chute de l'échafaudage a été reconnue comme accident du travail.
  otherSenses:
    - { minLevel: 3, text: "Inégalité du relief, creux ou bosse d'un terrain." }
    - { minLevel: 5, text: "En philosophie, propriété qu'un être peut perdre sans changer de nature." }
  plainEtymology: Vient d'un mot latin qui veut dire « ce qui arrive ».
  etymology: Du latin accidens, participe présent de accidere, « survenir », formé sur cadere, « tomber ».
  etymons: [{ dictId: latin, headword: accidere, meaning: survenir }, { dictId: latin, headword: cadere, meaning: tomber }]
  synonyms: [malheur, mésaventure]
  family: [accidentel, accidenté, accidentellement]
- headword: accompagner
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Aller quelque part avec quelqu'un, comme papa qui marche avec toi jusqu'à l'école.
    2: Faire le chemin avec une personne pour qu'elle ne soit pas seule.
    3: Se joindre à quelqu'un dans son déplacement, pour le guider, le protéger ou lui tenir compagnie.
    4: Se tenir aux côtés de quelqu'un durant un trajet ou une épreuve, sans décider à sa place.
    5: Aller de pair avec une personne ou, au figuré, avec un phénomène. Suggère une présence amicale, là où « escorter » évoque la garde et « conduire » la direction.
    6: Soutenir quelqu'un au long d'un parcours. En soins palliatifs, c'est offrir présence, écoute et soulagement au malade et à ses proches quand la guérison n'est plus visée.
    7: Formé sur le nom de celui qui partage le pain, le verbe a signifié prendre pour compagnon ; l'association durable s'est réduite au trajet commun, puis étendue à toute concomitance.
  childExample: Mamie va m'accompagner à l'école pour que je ne marche pas seul.
  example: Deux parents se sont proposés pour accompagner la classe au musée.
  otherSenses:
    - { minLevel: 2, text: "Jouer d'un instrument pour soutenir un chanteur ou un soliste." }
    - { minLevel: 2, text: "Être servi avec un plat, s'ajouter à quelque chose." }
  plainEtymology: Vient de « compagnon », celui avec qui on partage le pain.
  etymology: De l'ancien français compain, « compagnon », qui remonte au latin cum, « avec », et panis, « pain ».
  etymons: [{ dictId: latin, headword: panis, meaning: pain }, { dictId: latin, headword: cum, meaning: avec }]
  synonyms: [escorter, conduire, suivre]
  family: [accompagnement, accompagnateur, compagnon, raccompagner]
- headword: accord
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🤝
  levels:
    1: Quand deux personnes pensent pareil et disent oui toutes les deux.
    2: Entente entre des personnes qui ont le même avis ou décident ensemble.
    3: Communauté de vues entre personnes ; arrangement qui en résulte.
    4: Convergence des volontés, spontanée ou obtenue par la négociation, qui prévient ou termine un différend.
    5: Entente entre personnes et, par extension, harmonie entre choses. Ne suppose pas les concessions mutuelles du « compromis » ni la solennité du « pacte ».
    6: Rencontre de volontés destinée à produire des effets juridiques. En droit international, il est dit en forme simplifiée lorsque la seule signature engage l'État, sans ratification.
    7: Le mot nomme l'entente des cœurs avant celle des sons ; le rapprochement ancien avec la corde a soutenu l'emploi musical et fait de l'harmonie une image durable de la concorde.
  childExample: Après la dispute, nous sommes tombés d'accord sur les règles du jeu.
  example: Syndicats et direction ont signé un accord sur les salaires.
  otherSenses:
    - { minLevel: 1, text: "Permission que l'on donne à quelqu'un." }
    - { minLevel: 2, text: "En grammaire, fait pour un mot de prendre le genre, le nombre ou la personne d'un autre." }
    - { minLevel: 2, text: "Ensemble de notes jouées en même temps." }
  plainEtymology: Vient du verbe « accorder », où se cache le mot latin qui veut dire « cœur ».
  etymology: Tiré du verbe accorder, qui remonte au latin cor, « cœur ».
  etymons: [{ dictId: latin, headword: cor, meaning: cœur }]
  synonyms: [entente, arrangement, pacte]
  family: [accorder, désaccord, accordéon]
- headword: accorder
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Vouloir bien donner ce qu'on te demande, comme une fée qui exauce un vœu.
    2: Accepter de donner à quelqu'un ce qu'il demande.
    3: Consentir à donner une permission, un délai ou un avantage.
    4: Donner ce qu'on serait libre de refuser, ce qui suppose une position d'autorité.
    5: Satisfaire une demande ; au figuré, attribuer du prix à quelque chose. « Octroyer » souligne la faveur venue d'en haut, « concéder » ce qu'on cède à regret.
    6: Conférer un avantage par décision. En droit civil, le juge peut accorder au débiteur un délai de grâce, qui reporte ou échelonne le paiement sans éteindre la dette.
    7: Le verbe a d'abord signifié réconcilier ; de l'entente trouvée sur un point, on est passé à la concession de ce point, puis au don consenti, aujourd'hui sens dominant.
  childExample: Le génie de la lampe va t'accorder trois vœux.
  example: La banque refuse de lui accorder un délai supplémentaire.
  otherSenses:
    - { minLevel: 2, text: "Régler un instrument de musique pour qu'il sonne juste." }
    - { minLevel: 2, text: "Donner à un mot le genre, le nombre ou la personne du mot dont il dépend." }
    - { minLevel: 3, text: "« S'accorder », s'entendre ou aller bien ensemble." }
  plainEtymology: Vient du mot latin qui veut dire « cœur », comme si les cœurs se rapprochaient.
  etymology: Du latin tardif accordare, formé sur cor, « cœur » ; le sens musical a subi l'influence de chorda, « corde ».
  etymons: [{ dictId: latin, headword: cor, meaning: cœur }]
  synonyms: [octroyer, concéder, donner]
  childSynonyms: [donner]
  family: [accord, accordeur, désaccorder]
- headword: accrocher
  partOfSpeech: verb
  minLevel: 1
  emoji: 🪝
  levels:
    1: Faire tenir un objet à un clou ou à un crochet.
    2: Suspendre ou attacher un objet à un support.
    3: Fixer ou suspendre au moyen d'un crochet, d'un clou, d'une attache.
    4: Retenir par un point de prise, de façon qu'on puisse aisément détacher.
    5: Suspendre à un crochet ; au figuré, retenir le regard ou la lumière. La prise reste ponctuelle et réversible, alors que « fixer » suppose l'immobilité durable.
    6: Suspendre à un support. En muséographie, c'est disposer les œuvres aux cimaises, le choix des hauteurs et des voisinages constituant déjà une interprétation de la collection.
    7: Proprement saisir avec un croc, le verbe s'est dit du navire qui jette ses grappins ; l'idée de prise a donné à la fois la suspension, le heurt et la ténacité.
  childExample: Va accrocher ton blouson au portemanteau.
  example: Il planta un clou pour accrocher le portrait au-dessus du buffet.
  otherSenses:
    - { minLevel: 1, text: "« S'accrocher », se tenir très fort pour ne pas tomber." }
    - { minLevel: 2, text: "Heurter légèrement un véhicule, ou déchirer un tissu en passant." }
    - { minLevel: 3, text: "Retenir l'attention." }
  plainEtymology: Vient de « croc », un ancien nom du crochet.
  etymology: Dérivé de croc, mot d'origine germanique, avec le préfixe a-.
  synonyms: [suspendre, pendre, attacher]
  family: [crochet, décrocher, raccrocher, accrochage]
- headword: accuser
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Montrer quelqu'un en disant que c'est lui qui a fait la bêtise.
    2: Dire qu'une personne est coupable.
    3: Présenter quelqu'un comme l'auteur d'une faute ou d'un crime.
    4: Imputer une faute à quelqu'un, à tort ou à raison, en le mettant dans l'obligation de se défendre.
    5: Déclarer coupable une personne ou, au figuré, le sort. C'est affirmer ouvertement, quand « soupçonner » reste une conjecture et que « dénoncer » révèle un fait caché.
    6: Imputer une infraction. En procédure pénale française, le terme vaut strictement pour les crimes ; la personne poursuivie pour un délit ou une contravention est dite prévenue.
    7: Mettre en cause, selon le latin judiciaire. De la faute révélée, le verbe est passé à tout ce qu'on rend manifeste, d'où les traits accusés et l'accusé de réception.
  childExample: Tu ne peux pas m'accuser d'avoir cassé le vase, je n'étais pas là !
  example: On ne saurait accuser un homme de vol sans la moindre preuve.
  otherSenses:
    - { minLevel: 4, text: "Faire ressortir, laisser paraître un trait, une fatigue, une baisse." }
    - { minLevel: 3, text: "« Accuser réception », faire savoir qu'on a reçu un envoi." }
  plainEtymology: Vient d'un mot latin qui veut dire « mettre en cause ».
  etymology: Du latin accusare, « mettre en cause », formé sur causa, « procès ».
  etymons: [{ dictId: latin, headword: accusare, meaning: mettre en cause }, { dictId: latin, headword: causa, meaning: procès }]
  synonyms: [incriminer, dénoncer]
  family: [accusation, accusé, accusateur]
- headword: acheter
  partOfSpeech: verb
  minLevel: 1
  emoji: 🛒
  levels:
    1: Donner de l'argent au marchand pour avoir quelque chose.
    2: Obtenir un objet ou un service en le payant.
    3: Acquérir un bien ou un droit contre paiement.
    4: Devenir propriétaire en versant un prix, ce qui fait de l'objet obtenu une marchandise.
    5: Se procurer à prix d'argent ou, au figuré, au prix d'un sacrifice. Plus étroit qu'« acquérir », qui comprend aussi l'héritage, l'échange et le don reçu.
    6: Acquérir à titre onéreux. En droit français, la propriété passe en principe à l'acquéreur dès l'accord sur la chose et le prix, avant même livraison et paiement.
    7: Issu d'un verbe populaire signifiant chercher à prendre, le mot a évincé en Gaule le classique emere pour dire l'acquisition payante ; son dérivé « racheter » porte l'idée de rédemption.
  childExample: Avec ma pièce, je vais acheter une baguette.
  example: Las de payer un loyer, ils ont emprunté pour acheter leur logement.
  otherSenses:
    - { minLevel: 3, text: "Corrompre quelqu'un, payer sa complicité ou son silence." }
  plainEtymology: Vient d'un mot latin qui veut dire « chercher à prendre ».
  etymology: De l'ancien français achater, généralement rattaché à un composé populaire du latin captare, « chercher à prendre ».
  etymons: [{ dictId: latin, headword: captare, meaning: chercher à prendre }]
  synonyms: [acquérir, se procurer]
  childSynonyms: [s'offrir]
  family: [achat, acheteur, racheter]
- headword: acte
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Ce qu'une personne fait pour de vrai, comme plonger pour sauver quelqu'un.
    2: Ce que l'on fait, par opposition à ce que l'on dit ou pense.
    3: Manifestation concrète de la volonté d'une personne.
    4: Fait accompli par quelqu'un, considéré comme un tout dont il doit répondre.
    5: Ce qu'une personne accomplit, vu comme ponctuel et achevé ; l'« action » désigne plutôt le déploiement d'une activité, et le « geste » sa portée symbolique.
    6: Conduite qui produit un effet. En pragmatique, depuis Austin, l'acte de langage est ce qu'on accomplit en parlant, comme promettre, ordonner ou baptiser.
    7: Le nom de la chose faite a servi à la scolastique pour traduire l'energeia d'Aristote, l'être réalisé opposé à la puissance ; le pluriel latin acta a fourni le sens d'écrit officiel.
  childExample: Sauver ce chaton des flammes est un acte de courage.
  example: Il menaçait souvent de démissionner, sans jamais passer à l'acte.
  otherSenses:
    - { minLevel: 2, text: "Chacune des grandes parties d'une pièce de théâtre." }
    - { minLevel: 3, text: "Écrit officiel qui constate une naissance, une vente, une décision." }
  plainEtymology: Vient d'un mot latin qui veut dire « chose faite ».
  etymology: Du latin actus, « action », et actum, « chose faite », tous deux de agere, « agir ».
  etymons: [{ dictId: latin, headword: actus, meaning: action }, { dictId: latin, headword: agere, meaning: agir }]
  synonyms: [action, geste, fait]
  family: [acteur, action, actif, entracte]
- headword: acteur
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🎭
  forms: [actrice]
  levels:
    1: Une personne qui joue un personnage dans un film ou au théâtre.
    2: Artiste dont le métier est de jouer des rôles.
    3: Artiste qui interprète un personnage à la scène ou à l'écran.
    4: Interprète qui prête son corps et sa voix à un être de fiction pour le rendre crédible.
    5: Celui qui tient un rôle, sur scène ou, au figuré, dans un événement. L'usage l'associe volontiers au cinéma, et « comédien » au métier du théâtre.
    6: Interprète d'un rôle. La théorie du jeu oppose celui qui compose de sang-froid, selon Diderot, à celui qui puise dans sa mémoire affective, selon Stanislavski.
    7: Le latin nommait ainsi celui qui agit, plaide ou joue. Confondu avec « auteur » au Moyen Âge, le mot s'est fixé sur l'interprète de théâtre, avant que la sociologie ne l'élargisse.
  childExample: Cet acteur joue le rôle du pirate dans le film.
  example: Il a reçu le César du meilleur acteur pour son rôle de juge.
  otherSenses:
    - { minLevel: 3, text: "Personne ou organisation qui prend une part importante à un événement." }
  plainEtymology: Vient d'un mot latin qui veut dire « celui qui agit ».
  etymology: Emprunté au latin actor, « celui qui agit », de agere, « agir ».
  etymons: [{ dictId: latin, headword: actor, meaning: celui qui agit }, { dictId: latin, headword: agere, meaning: agir }]
  synonyms: [comédien, interprète]
  family: [acte, action, actif]
- headword: action
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Ce que tu fais, comme sauter, courir ou aider un copain.
    2: Ce que fait quelqu'un pour obtenir un résultat.
    3: Fait d'agir, de mettre une intention à exécution.
    4: Exercice de la volonté qui transforme le réel, par opposition à la parole ou à la contemplation.
    5: Activité d'une personne ou, par extension, effet d'une force. Elle se déploie dans la durée et se qualifie moralement, tandis que l'« acte » en est l'unité accomplie.
    6: Conduite orientée par un sens. En sociologie, Max Weber la dit sociale quand elle se règle sur autrui, et la distingue selon qu'elle obéit aux fins, aux valeurs, aux affects ou à la tradition.
    7: Le fait d'agir s'oppose, dans la langue classique, à la passion, qui est le fait de subir. Du latin viennent aussi la poursuite en justice et le jeu de l'orateur.
  childExample: En aidant la vieille dame, tu as fait une bonne action.
  example: Assez discuté, il est temps de passer à l'action.
  otherSenses:
    - { minLevel: 2, text: "Suite des événements d'un récit ou d'un film." }
    - { minLevel: 2, text: "Effet produit par une force ou une substance." }
    - { minLevel: 3, text: "Titre qui représente une part du capital d'une société." }
    - { minLevel: 4, text: "Poursuite engagée devant un tribunal." }
  plainEtymology: Vient du verbe latin qui veut dire « agir ».
  etymology: Emprunté au latin actio, « fait d'agir », de agere, « agir ».
  etymons: [{ dictId: latin, headword: actio, meaning: fait d'agir }, { dictId: latin, headword: agere, meaning: agir }]
  synonyms: [acte, geste, activité]
  family: [actionner, actif, réaction, inaction]
- headword: admettre
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Finir par dire « oui, c'est vrai », même sans en avoir envie.
    2: Reconnaître qu'une chose est vraie.
    3: Tenir pour vrai ou pour acceptable un fait, une idée, une excuse.
    4: Reconnaître la vérité d'une affirmation, souvent après y avoir résisté.
    5: Au propre, laisser entrer ; au figuré, recevoir pour vrai. Marque une adhésion minimale, sans la conviction de « croire » ni la culpabilité d'« avouer ».
    6: Tenir pour acquis. En mathématiques, c'est utiliser un résultat sans en donner la démonstration, soit qu'elle figure ailleurs, soit qu'elle dépasse le cadre de l'exposé.
    7: Du seuil qu'on laisse franchir à l'idée qu'on reçoit pour vraie, le verbe figure l'esprit comme un lieu gardé ; « admission » est resté pour l'essentiel du côté de l'entrée.
  childExample: Tom a fini par admettre qu'il s'était trompé.
  example: Devant tant de preuves, force est d'admettre que l'hypothèse était fausse.
  otherSenses:
    - { minLevel: 2, text: "Laisser entrer dans un lieu, recevoir dans une école ou à un examen." }
    - { minLevel: 3, text: "Tolérer, permettre." }
  plainEtymology: Vient d'un mot latin qui veut dire « laisser entrer ».
  etymology: Du latin admittere, « laisser entrer », de ad, « vers », et mittere, « envoyer ».
  etymons: [{ dictId: latin, headword: admittere, meaning: laisser entrer }, { dictId: latin, headword: mittere, meaning: envoyer }]
  synonyms: [reconnaître, accepter, concéder]
  family: [admission, admissible, inadmissible]
- headword: adorer
  partOfSpeech: verb
  minLevel: 1
  emoji: 😍
  levels:
    1: Aimer très, très fort, comme ton dessert préféré.
    2: Aimer énormément une personne ou une chose.
    3: Aimer avec passion ; avoir un goût très vif pour quelque chose.
    4: Aimer sans réserve ni esprit critique ; dans la conversation, apprécier beaucoup, par exagération.
    5: Au propre, rendre un culte ; par hyperbole, aimer à l'extrême. Plus ardent que « vénérer », où domine le respect, moins réprobateur qu'« idolâtrer ».
    6: Vouer un amour et un hommage absolus. La théologie catholique réserve ce culte, dit de latrie, à Dieu seul, les saints ne recevant qu'une vénération.
    7: Parti de la prière adressée aux dieux, le verbe a gagné la langue amoureuse, puis les goûts quotidiens ; il illustre l'usure de l'hyperbole, devenue simple intensif d'« aimer ».
  childExample: Toi qui aimes tant le chocolat, tu vas adorer ce gâteau !
  example: On peut adorer ce cinéaste ou le détester, mais nul n'y reste indifférent.
  otherSenses:
    - { minLevel: 2, text: "Rendre un culte à un dieu." }
  plainEtymology: Vient d'un mot latin qui veut dire « prier un dieu ».
  etymology: Du latin adorare, « adresser une prière », de orare, « prier ».
  etymons: [{ dictId: latin, headword: adorare, meaning: adresser une prière }, { dictId: latin, headword: orare, meaning: prier }]
  synonyms: [aimer, chérir, raffoler]
  family: [adorable, adoration, adorateur]
- headword: adresse
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Le numéro, la rue et la ville où tu habites.
    2: Indication de l'endroit où l'on peut trouver quelqu'un ou lui écrire.
    3: Ensemble des indications qui situent un domicile ou identifient le destinataire d'un message.
    4: Désignation conventionnelle du lieu où joindre quelqu'un ; par extension, l'établissement qu'on recommande.
    5: Formule qui permet d'acheminer un envoi et, par métonymie, le lieu lui-même. Simple repère pratique, elle diffère du « domicile », rattachement légal de la personne.
    6: Identifiant d'un emplacement. En informatique, nombre qui désigne une case de la mémoire ou une interface sur un réseau, indépendamment du contenu qui s'y trouve.
    7: L'ancien français désignait ainsi le droit chemin ; de la direction est venue l'indication du destinataire, tandis que l'attraction d'« adroit » développait le sens d'habileté.
  childExample: Écris l'adresse de mamie sur l'enveloppe.
  example: Il a déménagé sans laisser d'adresse.
  otherSenses:
    - { minLevel: 2, text: "Habileté d'une personne dont les gestes sont précis ou qui sait bien s'y prendre." }
  plainEtymology: Vient d'un vieux mot français qui voulait dire « bonne direction ».
  etymology: Tiré du verbe adresser, dérivé de dresser, qui remonte au latin directus, « droit ».
  etymons: [{ dictId: latin, headword: directus, meaning: droit }]
  synonyms: [coordonnées, domicile]
  family: [adresser, maladresse, adressage]
- headword: affaire
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Une chose dont il faut s'occuper, comme un problème à régler.
    2: Question ou problème qui concerne quelqu'un et dont il doit s'occuper.
    3: Ce qui occupe quelqu'un, touche à ses intérêts et demande à être réglé.
    4: Ensemble de faits et d'intérêts à traiter ; le mot, volontiers vague, évite de préciser ce dont il s'agit.
    5: Ce qu'on a à traiter, du souci privé au dossier d'État. Elle appelle une démarche et se règle, alors qu'une « question » appelle un examen et se discute.
    6: Cas à régler. En histoire politique, le modèle des affaires Calas et Dreyfus désigne un procès porté devant l'opinion, où l'accusation se retourne contre les accusateurs.
    7: Né de la soudure de « à faire » et d'abord masculin, le mot nomme la tâche en attente ; son indétermination lui a permis de couvrir le procès, le duel, le négoce et les effets personnels.
  childExample: Ne t'en mêle pas, ce n'est pas ton affaire !
  example: Ce n'est qu'un retard, inutile d'en faire une affaire d'État.
  otherSenses:
    - { minLevel: 1, text: "Au pluriel, les vêtements et les objets qui sont à quelqu'un." }
    - { minLevel: 2, text: "Achat ou marché, surtout quand il est avantageux." }
    - { minLevel: 3, text: "Entreprise ; au pluriel, activités commerciales et financières." }
    - { minLevel: 3, text: "Procès, enquête ou scandale." }
  plainEtymology: Vient des deux mots « à » et « faire », collés ensemble.
  etymology: Composé de à et de faire, du latin facere.
  etymons: [{ dictId: latin, headword: facere, meaning: faire }]
  synonyms: [question, problème, histoire]
  family: [affairé, affairiste, faire]
- headword: âge
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Le nombre d'années que tu as, comme les bougies sur ton gâteau.
    2: Temps qui a passé depuis la naissance.
    3: Durée écoulée depuis la naissance d'un être ou l'apparition d'une chose.
    4: Nombre des années vécues, auquel s'attachent des droits et des rôles ; employé seul, le mot évoque la vieillesse.
    5: Temps vécu depuis la naissance et, par extension, étape de la vie. Il se compte depuis l'origine, quand l'« ancienneté » part de l'entrée dans une fonction.
    6: Durée écoulée depuis la naissance. La démographie distingue l'âge révolu, compté au dernier anniversaire, de l'âge atteint dans l'année, commun à toute une génération.
    7: Le mot désignait la durée entière de la vie autant que sa part écoulée ; l'analogie antique entre l'individu et l'humanité en a fait aussi une division de l'histoire.
  childExample: Quel âge as-tu ? J'ai sept ans.
  example: On détermine l'âge d'un arbre en comptant les cernes de son tronc.
  otherSenses:
    - { minLevel: 2, text: "Période de la vie, comme l'enfance ou la vieillesse." }
    - { minLevel: 2, text: "Grande période de l'histoire ou de la préhistoire." }
  plainEtymology: Vient d'un mot latin qui veut dire « temps de la vie ».
  etymology: De l'ancien français aage, qui remonte, avec un suffixe, au latin aetas, « temps de la vie ».
  etymons: [{ dictId: latin, headword: aetas, meaning: temps de la vie }]
  family: [âgé, moyenâgeux]
- headword: agent
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  forms: [agente]
  levels:
    1: Une personne qui travaille pour un service, comme la police, la mairie ou la gare.
    2: Personne chargée d'une mission par un pays, une entreprise ou quelqu'un d'autre.
    3: Personne qui exerce une fonction pour le compte d'une administration, d'une société ou d'un particulier.
    4: Celui qui opère au nom d'autrui, comme exécutant ou intermédiaire, parfois dans le secret.
    5: Personne chargée des intérêts d'une autre ; plus largement, toute force qui opère. Le mot insiste sur la mission, là où « employé » insiste sur le lien salarial.
    6: Celui qui agit par délégation. En économie des contrats, il détient une information que son mandant, le principal, n'a pas, d'où la nécessité de l'inciter ou de le contrôler.
    7: Terme scolastique opposant celui qui agit au patient qui subit, le mot a reçu de l'italien le sens de chargé d'affaires, si bien qu'il nomme à la fois la cause et l'exécutant.
  childExample: Un agent de police nous fait traverser la rue.
  example: Un agent immobilier leur a fait visiter trois maisons.
  otherSenses:
    - { minLevel: 3, text: "Force ou substance qui produit un effet, comme l'érosion ou une maladie." }
    - { minLevel: 3, text: "En grammaire, l'être qui accomplit l'action, notamment dans une phrase passive." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui agit ».
  etymology: Du latin agens, participe présent de agere, « agir » ; certains sens viennent de l'italien agente.
  etymons: [{ dictId: latin, headword: agere, meaning: agir }]
  synonyms: [employé, représentant, mandataire]
  family: [agence, agir]
- headword: agir
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Faire quelque chose au lieu de rester là à regarder.
    2: Faire quelque chose pour changer une situation.
    3: Accomplir des actes, intervenir ; se conduire d'une certaine manière.
    4: Passer de l'intention à l'exécution, en engageant sa responsabilité.
    5: Exercer une activité ou, pour une chose, une influence. Intransitif, le verbe considère la conduite elle-même, tandis que « faire » réclame un objet et vise un résultat.
    6: Se conduire en vue d'une fin. La philosophie pratique, depuis Aristote, distingue agir, dont la fin réside dans l'activité même, et produire, qui aboutit à une œuvre extérieure.
    7: Emprunt tardif à un verbe latin d'origine pastorale, pousser devant soi, le mot ne retient que l'idée abstraite d'exercer une activité, opposée à « pâtir » dans la langue philosophique.
  childExample: Il faut réfléchir avant d'agir.
  example: Face à l'épidémie, les discours ne suffisent plus et il est urgent d'agir.
  otherSenses:
    - { minLevel: 2, text: "Produire un effet, en parlant d'un médicament ou d'un produit." }
    - { minLevel: 2, text: "« Il s'agit de », il est question de, ou il faut." }
  plainEtymology: Vient d'un mot latin qui veut dire « pousser devant soi », puis « faire ».
  etymology: Emprunté au latin agere, « pousser devant soi, mener, faire ».
  etymons: [{ dictId: latin, headword: agere, meaning: mener }]
  synonyms: [intervenir, œuvrer, opérer]
  childSynonyms: [faire]
  family: [réagir, agent, agissements]
- headword: aide
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Le coup de main que tu donnes à quelqu'un qui n'y arrive pas tout seul.
    2: Ce que l'on fait pour rendre service à quelqu'un.
    3: Action de joindre ses efforts à ceux d'une personne ; soutien apporté.
    4: Concours prêté à quelqu'un, qui complète son effort sans le remplacer.
    5: Soutien matériel ou moral et, par métonymie, somme versée. Terme le plus général, sans l'urgence du « secours » ni l'influence que suppose l'« appui ».
    6: Soutien fourni à qui en a besoin. En droit, l'aide sociale est une prestation subsidiaire, financée par l'impôt et accordée sans cotisation préalable, contrairement à l'assurance.
    7: Le nom du secours désignait aussi le service militaire et financier dû par le vassal, puis des impôts indirects ; le versement va aujourd'hui en sens inverse, de l'État au particulier.
  childExample: Ce carton est trop lourd, j'ai besoin d'aide.
  example: L'association vient en aide aux familles sinistrées.
  otherSenses:
    - { gender: both, minLevel: 2, text: "Personne qui en seconde une autre dans son travail." }
    - { minLevel: 2, text: "« À l'aide de », en se servant de." }
  plainEtymology: Vient du verbe « aider ».
  etymology: Tiré du verbe aider, du latin adjutare, « secourir ».
  etymons: [{ dictId: latin, headword: adjutare, meaning: secourir }]
  synonyms: [secours, soutien, assistance]
  family: [aider, entraide, aidant]
- headword: aider
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Faire quelque chose avec quelqu'un pour que ce soit plus facile, comme porter son sac.
    2: Rendre service à quelqu'un en participant à ce qu'il fait.
    3: Apporter son concours à une personne pour lui faciliter une tâche ou la tirer d'embarras.
    4: Soutenir l'effort d'autrui tout en lui laissant la conduite de ce qu'il entreprend.
    5: Prêter son concours à quelqu'un ou, pour une chose, favoriser un résultat. « Seconder » suppose un rang subordonné, « secourir » un danger pressant.
    6: Agir au bénéfice d'autrui. La psychologie sociale a montré que chacun y est moins enclin quand d'autres témoins sont présents, la responsabilité se diluant dans le groupe.
    7: Pour dire prêter secours, la langue classique hésitait entre « aider quelqu'un » et « aider à quelqu'un » ; le tour indirect ne s'est maintenu qu'avec les choses, au sens de contribuer.
  childExample: Peux-tu m'aider à porter ce gros sac ?
  example: Un tuteur viendra l'aider à combler ses lacunes.
  otherSenses:
    - { minLevel: 2, text: "« S'aider de », se servir de quelque chose pour réussir." }
  plainEtymology: Vient d'un mot latin qui veut dire « secourir ».
  etymology: Du latin adjutare, « secourir », fréquentatif de adjuvare.
  etymons: [{ dictId: latin, headword: adjutare, meaning: secourir }]
  synonyms: [assister, seconder, secourir, soutenir]
  family: [aide, entraide, aidant]
- headword: aimer
  partOfSpeech: verb
  minLevel: 1
  emoji: ❤️
  levels:
    1: Avoir quelqu'un dans son cœur et être heureux près de lui.
    2: Ressentir de la tendresse, de l'amitié ou de l'amour pour quelqu'un.
    3: Éprouver pour un être de l'affection ou de la passion.
    4: Être attaché à quelqu'un au point de rechercher sa présence et de vouloir son bonheur.
    5: Avoir de l'attachement pour un être, du goût pour une chose. Contrairement à « chérir », le verbe s'affaiblit quand on le renforce, « bien » ou « beaucoup » écartant la passion.
    6: Porter de l'affection à autrui. En philosophie morale, Aristote le définit comme vouloir pour quelqu'un ce qu'on croit être des biens, pour lui et non pour soi.
    7: Le français confie à un seul verbe la passion, l'affection et le simple goût, que le grec répartissait entre plusieurs et que le latin nuançait par amare et diligere.
  childExample: Le prince promet d'aimer la princesse de tout son cœur.
  example: Rien n'est plus cruel que d'aimer sans être payé de retour.
  otherSenses:
    - { minLevel: 1, text: "Trouver une chose bonne ou agréable." }
    - { minLevel: 2, text: "Au conditionnel, souhaiter ; « aimer mieux », préférer." }
  plainEtymology: Vient du verbe latin « amare », qui avait le même sens.
  etymology: Du latin amare ; l'ancien infinitif amer a été refait sur les formes du type « il aime ».
  etymons: [{ dictId: latin, headword: amare, meaning: aimer }]
  synonyms: [chérir, adorer, affectionner]
  family: [aimable, amour, ami, amant]
- headword: air
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 💨
  levels:
    1: Ce que tu respires et qui gonfle les ballons quand tu souffles.
    2: Mélange de gaz invisible qui entoure la Terre et que nous respirons.
    3: Mélange gazeux, fait surtout d'azote et d'oxygène, qui constitue l'atmosphère.
    4: Fluide transparent indispensable à la respiration, associé à l'espace libre et à la légèreté.
    5: Gaz que l'on respire ; au figuré, climat diffus d'une époque. Le mot nomme la matière, quand « atmosphère » désigne l'enveloppe qu'elle forme autour du globe.
    6: Mélange gazeux atmosphérique qui contient, à l'état sec, environ 78 % de diazote, 21 % de dioxygène et près de 1 % d'argon ; sa teneur en vapeur d'eau varie.
    7: Tenu depuis les Grecs pour l'un des quatre éléments, le fluide respirable a donné son nom à tous les gaz, jusqu'à ce que la chimie de Lavoisier l'analyse comme un mélange.
  childExample: Je remplis mes poumons d'air avant de plonger.
  example: La qualité de l'air se dégrade aux abords du périphérique.
  otherSenses:
    - { minLevel: 1, text: "Expression du visage, apparence d'une personne ou d'une chose." }
    - { minLevel: 1, text: "Musique d'une chanson, que l'on peut fredonner." }
  plainEtymology: Vient d'un mot grec qui désignait la brume, puis ce que l'on respire.
  etymology: Du latin aer, emprunté au grec ἀήρ ; le sens musical vient de l'italien aria.
  etymons: [{ dictId: latin, headword: aer, meaning: air }, { dictId: greek, headword: ἀήρ, meaning: air }]
  synonyms: [atmosphère]
  family: [aérer, aérien, aération]
- headword: ajouter
  partOfSpeech: verb
  minLevel: 1
  emoji: ➕
  levels:
    1: Mettre quelque chose en plus, comme du sucre dans un yaourt.
    2: Mettre une chose en plus de ce qui est déjà là.
    3: Joindre un élément nouveau à un ensemble ou à une quantité.
    4: Apporter un supplément à ce qui existait, pour le compléter ou l'accroître.
    5: Mettre en plus ; au figuré, « ajouter à » signifie accroître. L'élément apporté reste second, alors que « réunir » place les parties sur un pied d'égalité.
    6: Adjoindre une quantité à une autre. En algèbre, ajouter un même nombre aux deux membres d'une équation la transforme en une équation équivalente, de mêmes solutions.
    7: L'ancien français disait ainsi placer côte à côte, rassembler, voire mettre aux prises, comme le rappelle « joute » ; l'idée de supplément a fini par évincer celle de réunion.
  childExample: La soupe est fade, il faut ajouter du sel.
  example: Au prix affiché, il convient d'ajouter les frais de livraison.
  otherSenses:
    - { minLevel: 2, text: "Dire ou écrire quelque chose de plus." }
  plainEtymology: Vient d'un mot latin qui veut dire « à côté ».
  etymology: De l'ancien français ajoster, « réunir », qui remonte au latin juxta, « à côté de ».
  etymons: [{ dictId: latin, headword: juxta, meaning: à côté de }]
  synonyms: [joindre, additionner, adjoindre]
  family: [ajout, rajouter]
- headword: alcool
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Ce qui, dans le vin et la bière, fait tourner la tête. C'est dangereux pour les enfants.
    2: Liquide contenu dans certaines boissons, qui rend ivre et sert aussi à désinfecter.
    3: Liquide incolore et inflammable, produit par la fermentation des sucres et concentré par distillation.
    4: Substance enivrante des boissons fermentées, qui altère le jugement et peut créer une dépendance.
    5: Principe enivrant du vin et, par métonymie, toute boisson qui en contient. Plus général que « spiritueux », réservé aux produits de la distillation.
    6: Couramment, l'éthanol. En chimie organique, tout composé portant un groupe hydroxyle sur un carbone saturé ; il est primaire, secondaire ou tertiaire selon la substitution de ce carbone.
    7: Le mot arabe nommait une fine poudre d'antimoine ; les alchimistes l'ont étendu à toute essence subtile, puis à l'esprit-de-vin, d'où le liquide enivrant. « Khôl » en est le doublet.
  childExample: Il y a de l'alcool dans le vin, mais pas dans le jus de raisin.
  example: Le conducteur avait plus d'un gramme d'alcool par litre de sang.
  otherSenses:
    - { minLevel: 3, text: "Boisson forte obtenue par distillation." }
  plainEtymology: Vient d'un mot arabe qui désignait une poudre très fine.
  etymology: De l'arabe al-kuhl, « la poudre d'antimoine », par l'espagnol et le latin des alchimistes.
  synonyms: [éthanol, esprit-de-vin]
  family: [alcoolique, alcoolisé, alcoolisme]
- headword: aller
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Partir d'un endroit pour arriver à un autre, comme de la maison à l'école.
    2: Se déplacer vers un lieu.
    3: Se mouvoir en direction d'un lieu ; pour une route, y conduire.
    4: Se rendre en un lieu où ne se trouve pas celui qui parle, quel que soit le moyen employé.
    5: Se déplacer vers un terme et, au figuré, évoluer. S'oppose à « venir », qui oriente le mouvement vers le locuteur, et réclame d'ordinaire une destination, contrairement à « partir ».
    6: Verbe de déplacement devenu auxiliaire. La linguistique y voit un cas type de grammaticalisation, le mouvement vers un but ayant fourni l'expression du futur proche.
    7: Le verbe fondamental du déplacement est supplétif ; il tient « irai » du latin ire, « vais » de vadere, et son infinitif d'un radical dont le lien avec ambulare reste débattu.
  childExample: Je prends le bus pour aller à l'école.
  example: Il faut deux heures de train pour aller de Paris à Lyon.
  otherSenses:
    - { minLevel: 1, text: "Se sentir bien ou mal." }
    - { minLevel: 1, text: "Convenir à quelqu'un, en parlant d'un vêtement ou d'une idée." }
    - { minLevel: 2, text: "Devant un infinitif, être sur le point de faire quelque chose." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Trajet vers une destination, par opposition au retour." }
  plainEtymology: Ce verbe mélange trois anciens verbes, c'est pourquoi on dit « je vais », « j'irai » et « nous allons ».
  etymology: Les formes en ir- viennent du latin ire, celles en v- de vadere ; le radical all-, d'origine discutée, est souvent rattaché à ambulare.
  etymons: [{ dictId: latin, headword: ire, meaning: aller }, { dictId: latin, headword: vadere, meaning: s'avancer }]
  synonyms: [se rendre, se diriger]
  family: [allée, allure]
- headword: allumer
  partOfSpeech: verb
  minLevel: 1
  emoji: 🕯️
  levels:
    1: Faire naître une flamme, par exemple sur une bougie.
    2: Mettre le feu à quelque chose pour se chauffer ou s'éclairer.
    3: Enflammer un combustible ; rendre lumineux.
    4: Faire prendre un feu, en général à dessein, ou faire jaillir une lumière.
    5: Faire naître une flamme et, au figuré, une passion ou une guerre. Le verbe dit le commencement du feu, là où « embraser » en dit l'ampleur.
    6: Amorcer une combustion. En thermochimie, c'est fournir à un mélange de combustible et de comburant l'énergie d'activation au-delà de laquelle la réaction s'entretient seule.
    7: Formé sur le nom latin de la lumière, le verbe confond éclairer et enflammer, longtemps inséparables ; l'électricité l'a détaché du feu et étendu à toute mise en marche.
  childExample: Papa va allumer les bougies du gâteau.
  example: Le bois était si humide qu'on ne put allumer le feu.
  otherSenses:
    - { minLevel: 1, text: "Faire marcher une lampe ou un appareil électrique." }
  plainEtymology: Vient du mot latin qui veut dire « lumière ».
  etymology: D'un verbe du latin populaire formé sur lumen, « lumière ».
  etymons: [{ dictId: latin, headword: lumen, meaning: lumière }]
  synonyms: [enflammer, embraser]
  family: [allumette, allumage, rallumer]
- headword: âme
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Pour beaucoup de gens, la partie invisible de nous qui pense et qui aime.
    2: Partie d'une personne qui pense et ressent, et qui, selon certaines religions, survit au corps.
    3: Principe de la vie, de la sensibilité et de la pensée, que l'on distingue du corps.
    4: Part intime et spirituelle de l'être humain, siège de sa vie morale et affective.
    5: Principe spirituel d'un être ; au figuré, ce qui donne vie à un lieu ou à un groupe. Elle penche vers le sentiment, l'« esprit » vers l'intelligence.
    6: Principe de vie et de pensée. Aristote en fait la forme du corps vivant, végétative, sensitive ou intellective ; Descartes, une substance pensante réellement distincte de l'étendue.
    7: Du souffle vital des Latins, le christianisme a fait le principe immortel de la personne ; la psychologie moderne lui a substitué le psychisme, laissant le mot à la religion et à la littérature.
  childExample: Les Égyptiens croyaient que l'âme continuait à vivre après la mort du corps.
  example: Elle s'est dévouée corps et âme à ses malades.
  otherSenses:
    - { minLevel: 4, text: "Habitant, dans le décompte d'une population." }
    - { minLevel: 4, text: "Personne qui anime un groupe ou une entreprise." }
  plainEtymology: Vient d'un mot latin qui veut dire « souffle ».
  etymology: Du latin anima, « souffle », puis « principe de vie ».
  etymons: [{ dictId: latin, headword: anima, meaning: souffle }]
  synonyms: [esprit, conscience]
  family: [animer, animal, animisme]
- headword: amener
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Faire venir quelqu'un avec toi, comme un copain à la maison.
    2: Conduire une personne ou un animal jusqu'à un endroit.
    3: Mener un être vers un lieu ou auprès de quelqu'un.
    4: Faire venir avec soi, en considérant le point d'arrivée ; se dit en principe de ce qu'on ne porte pas.
    5: Conduire jusqu'à un lieu ou, au figuré, jusqu'à une décision. Regarde l'arrivée, quand « emmener » regarde le départ ; l'usage soigné préfère « apporter » pour les objets.
    6: Faire venir à un point voulu. En dramaturgie, c'est préparer une péripétie ou un dénouement de sorte qu'ils paraissent découler de l'action.
    7: Conduire vers soi, d'après un verbe de bouviers qui signifiait pousser les bêtes par des cris menaçants ; la langue parlée l'étend aux objets, aux dépens d'« apporter ».
  childExample: Quand tu viendras chez moi, tu pourras amener ton petit frère.
  example: Le juge ordonna d'amener le suspect devant lui.
  otherSenses:
    - { minLevel: 3, text: "Pousser peu à peu quelqu'un à faire quelque chose." }
    - { minLevel: 3, text: "Avoir pour conséquence." }
  plainEtymology: Vient du verbe « mener ».
  etymology: Dérivé de mener, du latin tardif minare, « pousser le bétail », issu de minari, « menacer ».
  etymons: [{ dictId: latin, headword: minare, meaning: pousser le bétail }]
  synonyms: [conduire, mener]
  family: [mener, ramener, emmener]
- headword: ami
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  forms: [amie]
  levels:
    1: Quelqu'un que tu aimes beaucoup, avec qui tu joues et partages tes secrets.
    2: Personne que l'on aime bien et en qui l'on a confiance.
    3: Personne à qui l'on est lié par une affection réciproque, étrangère à la parenté.
    4: Proche que l'on a choisi, et dont on attend fidélité, franchise et désintéressement.
    5: Personne unie à une autre par une affection élective ; par extension, partisan ou allié. Le lien est plus intime qu'avec le « camarade », né d'une activité commune.
    6: Partenaire d'une bienveillance mutuelle. L'éthique d'Aristote distingue celui qu'on aime pour l'utilité, pour le plaisir ou pour sa vertu, ce dernier seul étant un autre soi-même.
    7: Le nom de l'être cher couvrait au Moyen Âge l'amant et le parent ; il s'est spécialisé dans l'affection sans désir, l'ancien sens survivant dans « petit ami » et « ma mie ».
  childExample: Je dis tous mes secrets à mon meilleur ami.
  example: C'est un ami d'enfance, à qui je confierais ma vie.
  otherSenses:
    - { minLevel: 2, text: "« Petit ami », amoureux." }
    - { partOfSpeech: adjective, minLevel: 3, text: "Allié, bienveillant." }
  plainEtymology: Vient d'un mot latin de la famille du verbe « aimer ».
  etymology: Du latin amicus, dérivé de amare, « aimer ».
  etymons: [{ dictId: latin, headword: amicus, meaning: ami }, { dictId: latin, headword: amare, meaning: aimer }]
  synonyms: [camarade, copain, compagnon]
  family: [amitié, amical, amicalement]
- headword: amour
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: ❤️
  levels:
    1: Ce que tu sens dans ton cœur quand tu aimes quelqu'un très fort.
    2: Sentiment très fort qui attache à une personne.
    3: Sentiment d'affection profonde ou d'attirance passionnée pour un être.
    4: Élan qui porte vers un être, où se mêlent le désir de sa présence et le souci de son bien.
    5: Attachement intense à une personne ou, par extension, à un idéal. Plus exclusif que l'« amitié », il n'exige pas la réciprocité et n'a pas toujours la violence de la « passion ».
    6: Inclination vers ce qui est tenu pour un bien. La philosophie y distingue l'éros, désir né du manque, la philia, affection réciproque, et l'agapè, don sans retour.
    7: Le nom de l'attachement passionné doit beaucoup aux troubadours, qui en firent un service rendu à la dame. Longtemps féminin, il garde ce genre au pluriel dans la langue littéraire.
  childExample: Le prince écrit une lettre d'amour à la princesse.
  example: Ce fut un mariage d'amour, et non de raison.
  otherSenses:
    - { minLevel: 2, text: "Goût très vif pour une chose ou une activité." }
    - { minLevel: 2, text: "Personne que l'on aime." }
  plainEtymology: Vient du mot latin « amor », qui avait le même sens.
  etymology: Du latin amor, dérivé de amare, « aimer ».
  etymons: [{ dictId: latin, headword: amor, meaning: amour }, { dictId: latin, headword: amare, meaning: aimer }]
  synonyms: [affection, tendresse, passion]
  family: [amoureux, amourette, aimer]
- headword: amoureux
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🥰
  forms: [amoureuse]
  levels:
    1: Qui a le cœur qui bat très fort pour quelqu'un et pense toujours à lui.
    2: Qui aime quelqu'un d'amour.
    3: Qui éprouve pour une personne une attirance tendre et passionnée.
    4: Qui est sous l'empire d'un sentiment tendre, souvent soudain, qui occupe toute la pensée.
    5: Qui ressent de l'amour ou, en parlant d'un regard, le manifeste. Dit un état où l'on « tombe », quand « aimant » qualifie un caractère ; « épris » est plus littéraire.
    6: Qui éprouve la passion d'amour. Dans l'analyse de Stendhal, cet état procède par cristallisation, l'imagination parant l'être aimé de perfections toujours nouvelles.
    7: Qui aime d'amour ; le théâtre classique appelle volontiers ainsi celui qui aime sans retour, par opposition à l'amant, dont le sentiment est déclaré et partagé.
  childExample: Le prince est tombé amoureux de Cendrillon.
  example: Éperdument amoureux de Roxane, Cyrano n'ose se déclarer.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Personne qui en aime une autre d'amour." }
    - { minLevel: 3, text: "Qui a un goût très vif pour quelque chose." }
  plainEtymology: Vient du mot « amour ».
  etymology: Formé sur amour, du latin amor.
  etymons: [{ dictId: latin, headword: amor, meaning: amour }]
  synonyms: [épris, passionné]
  family: [amour, amoureusement]
- headword: amusant
  partOfSpeech: adjective
  minLevel: 1
  forms: [amusante]
  levels:
    1: Qui fait rire ou passer un bon moment, comme un jeu.
    2: Qui distrait et met de bonne humeur.
    3: Qui divertit, provoque la gaieté.
    4: Qui procure un plaisir léger ; l'éloge peut cacher un peu de condescendance.
    5: Qui égaie ou, par affaiblissement, pique la curiosité. Fait plutôt sourire, là où « comique » et « drôle » promettent le rire.
    6: Qui divertit sans effort. Dans l'histoire de la vulgarisation, la physique dite amusante enseignait par des expériences surprenantes, à la frontière de la leçon et de la prestidigitation.
    7: Tiré d'un verbe qui signifiait retenir par des riens, l'adjectif n'a gardé que l'agrément de la distraction, sans l'idée ancienne de temps perdu ou de tromperie.
  childExample: Ce jeu est si amusant que nous rions sans arrêt.
  example: Sans être hilarant, ce petit film est assez amusant.
  plainEtymology: Vient du verbe « amuser ».
  etymology: Participe présent d'amuser, dérivé de muser, « perdre son temps ».
  synonyms: [drôle, divertissant, plaisant]
  family: [amuser, amusement, amuseur]
- headword: amuser
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Faire rire quelqu'un, comme un clown avec ses grimaces.
    2: Faire passer un moment agréable et gai.
    3: Distraire agréablement, mettre en gaieté.
    4: Occuper l'esprit de façon plaisante et légère, sans prétendre l'instruire.
    5: Égayer ou, dans un emploi vieilli, occuper pour mieux tromper. Suppose plus de gaieté que « distraire », qui détourne seulement d'un souci.
    6: Retenir l'attention par un agrément ou un leurre. Dans l'ancien art militaire, amuser l'ennemi consistait à le fixer par des escarmouches pendant que se préparait la manœuvre principale.
    7: Le verbe signifiait surtout, à l'âge classique, retarder ou abuser par de vaines promesses ; le temps perdu étant devenu passe-temps, le sens de divertir l'a emporté.
  childExample: Le clown fait des grimaces pour amuser les enfants.
  example: Il multiplie les pitreries pour amuser la galerie.
  otherSenses:
    - { minLevel: 1, text: "« S'amuser », jouer, passer un bon moment." }
  plainEtymology: Vient du vieux verbe « muser », rester le museau en l'air.
  etymology: Dérivé de muser, « flâner », proprement « rester le museau en l'air ».
  synonyms: [divertir, distraire, égayer]
  family: [amusant, amusement, amuseur]
- headword: ancien
  partOfSpeech: adjective
  minLevel: 1
  forms: [ancienne]
  levels:
    1: Qui existe depuis très longtemps, comme un château fort.
    2: Qui date d'une époque lointaine.
    3: Qui existe depuis longtemps ou appartient à un temps révolu.
    4: Qui remonte loin dans le passé et en tire souvent du prix ou de l'autorité.
    5: Après le nom, qui date de longtemps ; avant lui, souvent, qui a cessé d'être tel. N'implique pas l'usure que suggère « vieux » et remonte moins haut qu'« antique ».
    6: Qui relève d'un passé reculé. En historiographie, l'histoire ancienne va de l'apparition de l'écriture à la fin de l'Empire romain d'Occident.
    7: Bâti sur l'idée d'antériorité, l'adjectif a longtemps fait de l'âge un titre d'autorité ; la querelle des Anciens et des Modernes, puis la Révolution, ont contesté ce prestige.
  childExample: Ce château est très ancien, il a presque mille ans.
  example: L'antiquaire assure que ce meuble est ancien et non une copie récente.
  otherSenses:
    - { minLevel: 2, text: "Qui n'est plus ce qu'il était, ou qui a été remplacé." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Personne âgée, ou entrée avant les autres dans un groupe." }
  plainEtymology: Vient d'un mot latin qui veut dire « avant ».
  etymology: D'un dérivé tardif du latin ante, « avant ».
  etymons: [{ dictId: latin, headword: ante, meaning: avant }]
  synonyms: [vieux, antique, séculaire]
  family: [ancienneté, anciennement]
- headword: ange
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👼
  levels:
    1: Un personnage du ciel que l'on dessine avec de grandes ailes blanches.
    2: Dans certaines religions, être du ciel qui porte les messages de Dieu.
    3: Être spirituel, intermédiaire entre Dieu et les hommes dans le judaïsme, le christianisme et l'islam.
    4: Créature céleste, messagère ou protectrice, devenue symbole de pureté et d'innocence.
    5: Esprit céleste et, au figuré, personne d'une bonté parfaite. Il s'oppose au démon par sa fidélité, à la bête par son absence de corps.
    6: Pur esprit créé, au service de Dieu. La théologie issue du Pseudo-Denys en compte neuf chœurs, des séraphins aux simples anges, les plus proches des hommes.
    7: Simple messager en grec, le mot traduit dans la Septante le terme hébreu de même sens ; le latin chrétien l'a réservé aux envoyés célestes, changeant une fonction en nature.
  childExample: En haut du sapin, il y a un ange avec des ailes et une auréole.
  example: Sorti indemne de l'accident, il remercia son ange gardien.
  otherSenses:
    - { minLevel: 1, text: "Personne très gentille ou enfant très sage." }
  plainEtymology: Vient d'un mot grec qui veut dire « messager ».
  etymology: Du latin chrétien angelus, emprunté au grec ἄγγελος, « messager ».
  etymons: [{ dictId: latin, headword: angelus, meaning: messager de Dieu }, { dictId: greek, headword: ἄγγελος, meaning: messager }]
  synonyms: [chérubin, séraphin]
  family: [angélique, angelot, archange]
- headword: anglais
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  forms: [anglaise]
  levels:
    1: La langue que l'on parle à Londres, où bonjour se dit « hello ».
    2: Langue parlée au Royaume-Uni, aux États-Unis et dans beaucoup d'autres pays.
    3: Langue germanique originaire d'Angleterre, répandue sur tous les continents.
    4: Langue d'Angleterre devenue, par la colonisation puis l'influence américaine, le principal moyen de communication international.
    5: Langue de l'Angleterre et, par extension, ensemble de ses variétés mondiales. Appliqué aux personnes, le mot est plus étroit que « britannique », qui inclut Écossais et Gallois.
    6: Langue germanique occidentale à flexion réduite, dont le lexique s'est largement romanisé après la conquête normande de 1066 ; on y distingue les états vieux, moyen et moderne.
    7: La langue tient son nom des Angles, peuple germanique établi en Grande-Bretagne au Ve siècle ; les langues celtiques voisines l'ont plutôt nommée d'après les Saxons.
  childExample: En anglais, un chat se dit « cat ».
  example: Après dix ans à Londres, elle parle anglais sans accent.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "Qui vient d'Angleterre." }
    - { minLevel: 1, text: "Avec une majuscule, habitant de l'Angleterre." }
  plainEtymology: Vient du nom des Angles, un peuple installé autrefois en Angleterre.
  etymology: Dérivé du nom des Angles, peuple germanique, avec le suffixe -ais.
  family: [anglicisme, anglophone, angliciste]
- headword: animal
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐾
  forms: [animaux, animale]
  levels:
    1: Un être vivant qui bouge et qui mange, comme le chat, le poisson ou la fourmi.
    2: Être vivant capable de sentir et, le plus souvent, de se déplacer, contrairement aux plantes.
    3: Être vivant doué de sensibilité et de mouvement, qui se nourrit de matière organique.
    4: Vivant sensible et mobile ; le mot inclut l'homme en science, mais l'exclut dans l'usage courant.
    5: Être animé, souvent opposé à l'homme, dont il figure la part instinctive. Plus neutre que « bête », qui souligne l'absence de raison ou prend une valeur affective.
    6: Organisme pluricellulaire et hétérotrophe. Le Code civil français le reconnaît depuis 2015 comme un être vivant doué de sensibilité, tout en le soumettant au régime des biens.
    7: Le latin nommait ainsi tout être doté de souffle, homme compris. La thèse cartésienne de l'animal-machine lui retire paradoxalement l'âme que son nom contient.
  childExample: Le guépard est l'animal qui court le plus vite.
  example: Le règlement de l'hôtel n'admet aucun animal de compagnie.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 2, text: "Qui concerne les bêtes ou qui provient d'elles." }
  plainEtymology: Vient d'un mot latin qui veut dire « être qui respire ».
  etymology: Emprunté au latin animal, « être vivant », de anima, « souffle ».
  etymons: [{ dictId: latin, headword: animal, meaning: être vivant }, { dictId: latin, headword: anima, meaning: souffle }]
  synonyms: [bête, créature]
  family: [animalier, animalerie, animalité]
- headword: année
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 📅
  levels:
    1: Les douze mois qui passent entre deux de tes anniversaires.
    2: Période de douze mois, en particulier de janvier à décembre.
    3: Période de douze mois, correspondant à un tour de la Terre autour du Soleil.
    4: Cycle complet des saisons, considéré dans son déroulement et dans ce qui le remplit.
    5: Espace de douze mois envisagé comme une durée vécue, qui reçoit volontiers un qualificatif ; « an » sert plutôt d'unité pour compter et dater.
    6: Durée de la révolution terrestre. L'astronomie distingue l'année tropique, d'environ 365,2422 jours, qui règle les saisons, de l'année sidérale, plus longue d'une vingtaine de minutes.
    7: Dérivé exprimant le contenu d'un an, comme « journée » celui d'un jour. Son début a longtemps varié en France, de Noël à Pâques, avant d'être fixé en janvier sous Charles IX.
  childExample: Décembre est le dernier mois de l'année.
  example: Une année bissextile compte 366 jours.
  otherSenses:
    - { minLevel: 2, text: "Période d'activité qui va de la rentrée aux grandes vacances." }
  plainEtymology: Vient du mot latin « annus », qui a aussi donné « an ».
  etymology: D'un dérivé populaire du latin annus, « an ».
  etymons: [{ dictId: latin, headword: annus, meaning: an }]
  synonyms: [an]
  family: [an, annuel, anniversaire]
- headword: anniversaire
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🎂
  levels:
    1: Le jour où tu as un an de plus et où tu souffles tes bougies.
    2: Jour qui rappelle chaque année une naissance ou un événement important.
    3: Retour annuel de la date d'un événement ; fête donnée à cette occasion.
    4: Date qui ramène chaque année le souvenir d'un fait, heureux ou douloureux, et mesure le temps écoulé.
    5: Retour d'une date marquante et, par métonymie, la fête qui le célèbre. Il revient de lui-même, alors que la « commémoration » est un acte volontaire et collectif.
    6: Retour annuel d'une date. Dans la liturgie médiévale, office célébré chaque année au jour d'un décès, financé par une fondation et inscrit dans un obituaire.
    7: D'abord adjectif, pour ce qui revient tous les ans, le mot s'attachait surtout à la mémoire des morts ; la fête de naissance ne s'est généralisée que tard, concurrençant celle du saint patron.
  childExample: Pour mon anniversaire, j'ai soufflé sept bougies.
  example: Ils fêtent demain leur vingtième anniversaire de mariage.
  plainEtymology: Vient d'un mot latin qui veut dire « qui revient chaque année ».
  etymology: Du latin anniversarius, « qui revient chaque année », de annus, « an », et vertere, « tourner ».
  etymons: [{ dictId: latin, headword: anniversarius, meaning: qui revient chaque année }, { dictId: latin, headword: annus, meaning: an }]
  synonyms: [commémoration, fête]
  family: [an, année, annuel]
- headword: annoncer
  partOfSpeech: verb
  minLevel: 1
  emoji: 📣
  levels:
    1: Dire une nouvelle que les autres ne connaissent pas encore.
    2: Faire savoir une nouvelle.
    3: Porter un événement ou une décision à la connaissance de quelqu'un.
    4: Faire connaître le premier un fait récent ou prochain, souvent avec quelque solennité.
    5: Faire savoir ou, pour une chose, laisser prévoir. Porte sur ce qui est nouveau, tandis que « révéler » porte sur ce qui était caché.
    6: Faire connaître par avance. En narratologie, c'est évoquer explicitement un événement ultérieur du récit, procédé que Genette distingue de l'amorce, dont le sens n'apparaît qu'après coup.
    7: Verbe du messager qui apporte une nouvelle, il a pris dans la langue chrétienne une valeur prophétique, sensible dans « Annonciation », qui l'oriente durablement vers l'avenir.
  childExample: J'ai une bonne nouvelle à vous annoncer !
  example: Ils ont envoyé un faire-part pour annoncer la naissance de leur fille.
  otherSenses:
    - { minLevel: 2, text: "Être le signe de ce qui va arriver." }
  plainEtymology: Vient du mot latin qui veut dire « messager ».
  etymology: Du latin annuntiare, « faire savoir », formé sur nuntius, « messager ».
  etymons: [{ dictId: latin, headword: annuntiare, meaning: faire savoir }, { dictId: latin, headword: nuntius, meaning: messager }]
  synonyms: [apprendre, déclarer, communiquer]
  family: [annonce, annonceur, annonciateur]
- headword: annuler
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Décider qu'une fête ou une sortie prévue n'aura pas lieu.
    2: Supprimer ce qui était prévu ou décidé.
    3: Supprimer un engagement ; déclarer un acte sans effet.
    4: Faire qu'une chose prévue ou décidée ne compte plus, comme si elle n'avait pas existé.
    5: Rendre nul un acte et, par extension, renoncer à un projet. La suppression est définitive, à la différence de « reporter » ou de « suspendre ».
    6: Priver d'effet. En droit administratif, le juge qui annule une décision la fait en principe disparaître rétroactivement, alors que l'abrogation ne vaut que pour l'avenir.
    7: Réduire à rien, selon le latin tardif ; longtemps surtout juridique, le verbe a gagné les rendez-vous, puis l'informatique, où il nomme le retour à l'état antérieur.
  childExample: Il pleut trop, il faut annuler le pique-nique.
  example: Vous pouvez annuler votre réservation et être intégralement remboursé.
  otherSenses:
    - { minLevel: 4, text: "« S'annuler », se compenser exactement, devenir égal à zéro." }
  plainEtymology: Vient du mot latin qui veut dire « aucun », comme « nul ».
  etymology: Du latin tardif annullare, « réduire à rien », formé sur nullus, « aucun ».
  etymons: [{ dictId: latin, headword: annullare, meaning: réduire à rien }, { dictId: latin, headword: nullus, meaning: aucun }]
  synonyms: [supprimer, décommander, invalider]
  family: [annulation, nul, nullité]
- headword: apparaître
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Se montrer tout à coup, comme le lapin qui sort du chapeau du magicien.
    2: Devenir visible.
    3: Se présenter à la vue ; commencer à exister.
    4: S'offrir soudain ou peu à peu au regard, parfois avec un effet de révélation.
    5: Devenir visible et, au figuré, manifeste à l'esprit. Tend à affirmer une évidence, alors que « paraître » et « sembler » laissent place au doute.
    6: Se manifester à une conscience. La phénoménologie substantive le verbe pour étudier la manière dont les choses se donnent, sans supposer derrière elles une réalité cachée.
    7: Issu d'un inchoatif latin disant l'entrée dans le visible, le verbe a supplanté l'ancien « apparoir », dont la langue du droit conserve la forme « il appert ».
  childExample: Le magicien fait apparaître un lapin dans son chapeau vide.
  example: La brume se leva et l'on vit apparaître la côte.
  otherSenses:
    - { minLevel: 3, text: "Se présenter à l'esprit sous un certain aspect, devenir évident." }
  plainEtymology: Vient d'un mot latin qui veut dire « être visible ».
  etymology: Du latin tardif apparescere, dérivé de apparere, « être visible ».
  etymons: [{ dictId: latin, headword: apparere, meaning: être visible }]
  synonyms: [surgir, paraître, se montrer]
  family: [apparition, apparence, réapparaître]
- headword: appareil
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Une machine qui sert à faire quelque chose, comme griller le pain ou prendre des photos.
    2: Objet fait de plusieurs pièces qui fonctionnent ensemble.
    3: Assemblage de pièces conçu pour exécuter un travail ou effectuer une mesure.
    4: Dispositif technique défini par sa fonction ; employé seul, le mot désigne selon le contexte un téléphone ou un avion.
    5: Ensemble de pièces ou, par analogie, d'organes concourant à une fonction. Plus complexe que l'« outil », il évoque moins la force motrice que la « machine ».
    6: Ensemble agencé en vue d'une fonction. En théorie politique, Althusser distingue l'appareil répressif d'État des appareils idéologiques, comme l'école, qui reproduisent l'ordre social.
    7: Le mot désignait les préparatifs, puis la pompe d'une cérémonie, d'où « dans le plus simple appareil » ; de ce qu'on apprête, il est passé au dispositif technique.
  childExample: Souris, je sors mon appareil photo !
  example: Débranchez tout appareil électrique avant de le démonter.
  otherSenses:
    - { minLevel: 2, text: "Ensemble des organes qui assurent une même fonction, comme la digestion." }
    - { minLevel: 2, text: "Avion ou hélicoptère." }
    - { minLevel: 4, text: "Ensemble des organes de direction d'un État ou d'un parti." }
  plainEtymology: Vient d'un mot latin qui veut dire « préparer ».
  etymology: De la famille d'appareiller, « préparer », qui remonte au latin apparare.
  etymons: [{ dictId: latin, headword: apparare, meaning: préparer }]
  synonyms: [machine, instrument, engin]
  family: [appareiller, appareillage]
- headword: appartement
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Les pièces où habite une famille, dans un immeuble.
    2: Logement de plusieurs pièces situé dans un immeuble.
    3: Partie d'un immeuble qui forme une habitation indépendante.
    4: Habitation privée comprise dans un bâtiment collectif, caractéristique de la vie urbaine.
    5: Suite de pièces formant un logis ; au pluriel, celles qu'occupe un grand personnage. Plus précis que « logement », il s'oppose à la maison individuelle.
    6: Ensemble de pièces à l'usage d'un occupant. Dans l'architecture classique, il enchaîne antichambre, chambre et cabinet, selon une progression du public vers l'intime.
    7: Emprunté à l'italien à la Renaissance, le mot nomme le logis mis à part dans un palais ; l'immeuble de rapport en a fait l'unité ordinaire de l'habitat citadin.
  childExample: J'habite dans un appartement au cinquième étage.
  example: Ils louent un appartement de trois pièces dans un immeuble ancien.
  plainEtymology: Vient d'un mot italien qui veut dire « lieu à part ».
  etymology: De l'italien appartamento, de appartare, « mettre à part », qui remonte au latin pars, « partie ».
  etymons: [{ dictId: latin, headword: pars, meaning: partie }]
  synonyms: [logement, logis]
  family: [part, aparté]
- headword: appartenir
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Être à quelqu'un, comme ton cartable est à toi.
    2: Être la propriété de quelqu'un.
    3: Être le bien d'une personne, lui revenir de droit.
    4: Dépendre d'un possesseur légitime ; dit d'une personne, exprime le dévouement ou la perte de liberté.
    5: Être à quelqu'un et, par extension, faire partie d'un tout. Le verbe renverse « posséder », en prenant pour sujet la chose et non son maître.
    6: Relever d'un propriétaire ou d'un ensemble. En théorie des ensembles, c'est la relation primitive qui unit un élément à un ensemble, à ne pas confondre avec l'inclusion.
    7: Le latin disait se rattacher à ; le français en a tiré la propriété et l'affiliation, cette dernière dominant dans « appartenance », devenu un mot de l'identité collective.
  childExample: À qui peut bien appartenir ce bonnet oublié dans la cour ?
  example: Une fois vendu, le domaine cessera d'appartenir à la famille.
  otherSenses:
    - { minLevel: 2, text: "Faire partie d'un groupe ou d'un ensemble." }
    - { minLevel: 4, text: "« Il vous appartient de », c'est votre rôle de." }
  plainEtymology: Vient d'un mot latin qui veut dire « être rattaché à ».
  etymology: Du latin tardif appertinere, composé de ad et de pertinere, « se rapporter à ».
  etymons: [{ dictId: latin, headword: pertinere, meaning: se rapporter à }]
  synonyms: [être à, revenir à]
  family: [appartenance, tenir]
- headword: appel
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Un cri ou un signe pour faire venir quelqu'un.
    2: Cri, geste ou signal par lequel on demande à quelqu'un de venir ou d'écouter.
    3: Action de solliciter la venue ou l'attention de quelqu'un par la voix ou par un signal.
    4: Sollicitation pressante, adressée à une personne ou à une foule, et qui attend une réponse.
    5: Signal qui invite à venir ; au figuré, attrait exercé par le large ou l'aventure. Il laisse libre de répondre, contrairement à l'« ordre » ou à la « convocation ».
    6: Recours adressé à autrui. En procédure, voie par laquelle une partie demande à une juridiction du second degré de rejuger l'affaire en fait et en droit.
    7: L'action de faire venir a eu très tôt une valeur judiciaire, celle du défi lancé à l'adversaire ou au juge ; la conscription, puis le téléphone, en ont renouvelé les emplois.
  childExample: Les pompiers ont entendu un appel au secours.
  example: L'hôpital lance un appel aux donneurs de sang.
  otherSenses:
    - { minLevel: 1, text: "Coup de téléphone." }
    - { minLevel: 1, text: "Lecture des noms à voix haute pour savoir qui est là." }
    - { minLevel: 3, text: "Demande d'un nouveau jugement à un tribunal supérieur." }
  plainEtymology: Vient du verbe « appeler ».
  etymology: Tiré du verbe appeler, du latin appellare, « adresser la parole ».
  etymons: [{ dictId: latin, headword: appellare, meaning: adresser la parole }]
  synonyms: [cri, signal, invitation]
  family: [appeler, rappel, appellation]
- headword: appeler
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Dire très fort le nom de quelqu'un pour qu'il vienne.
    2: Demander à quelqu'un de venir, par la voix ou par un geste.
    3: Inviter quelqu'un à venir ou à répondre en prononçant son nom ou en lui faisant signe.
    4: Réclamer la présence ou le secours de quelqu'un, sur le ton de la prière ou de l'autorité.
    5: Faire venir par la voix ; au figuré, rendre nécessaire, comme un fait appelle un commentaire. Plus général que « héler », de loin, et que « convoquer », officiel.
    6: Solliciter une intervention en prononçant un nom. En programmation, c'est transférer le contrôle à une fonction en lui passant des arguments, l'exécution reprenant ensuite au point de départ.
    7: Dès le latin, le verbe unit trois actes de parole, interpeller, nommer et recourir à un juge ; le français les a tous gardés, le nom étant ce par quoi l'on fait venir.
  childExample: Si tu es en danger, il faut appeler au secours.
  example: Il eut beau appeler son chien à pleine voix, l'animal ne revint pas.
  otherSenses:
    - { minLevel: 1, text: "Téléphoner à quelqu'un." }
    - { minLevel: 1, text: "Donner un nom ; « s'appeler », avoir pour nom." }
  plainEtymology: Vient d'un mot latin qui veut dire « parler à quelqu'un ».
  etymology: Du latin appellare, « adresser la parole, nommer ».
  etymons: [{ dictId: latin, headword: appellare, meaning: adresser la parole }]
  synonyms: [héler, interpeller, convoquer]
  childSynonyms: [faire venir]
  family: [appel, rappeler, appellation]
- headword: apporter
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Venir avec un objet dans les mains pour le donner à quelqu'un.
    2: Porter un objet jusqu'à l'endroit où se trouve quelqu'un.
    3: Porter une chose avec soi en venant dans un lieu.
    4: Venir avec une chose pour la mettre à la disposition d'autrui ; ne se dit pas des personnes.
    5: Porter jusqu'à quelqu'un et, au figuré, procurer. Le verbe regarde la destination, à l'inverse d'« emporter », et s'applique aux choses comme « amener » aux êtres.
    6: Mettre à disposition. En droit des sociétés, c'est affecter à l'entreprise commune de l'argent, un bien ou son travail, en échange de droits sociaux.
    7: Le sens latin de porter vers s'est transmis intact ; les emplois abstraits, preuve ou soin, en ont fait un verbe support, où le nom qui suit porte presque tout le sens.
  childExample: Peux-tu m'apporter un verre d'eau dans ma chambre ?
  example: Il pria le serveur de lui apporter l'addition.
  otherSenses:
    - { minLevel: 2, text: "Fournir ou procurer une aide, une preuve, un changement." }
  plainEtymology: Vient d'un mot latin qui veut dire « porter vers ».
  etymology: Du latin apportare, « porter vers », de ad et portare, « porter ».
  etymons: [{ dictId: latin, headword: apportare, meaning: porter vers }, { dictId: latin, headword: portare, meaning: porter }]
  synonyms: [porter, livrer, remettre]
  family: [apport, rapporter, porter]
