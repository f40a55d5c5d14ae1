- headword: droit pénal
  domain: criminal
  minLevel: 3
  plain: Ensemble des règles qui disent quels actes sont interdits par la société et comment ils sont punis.
  licence: Branche juridique qui définit les infractions, fixe les conditions de la responsabilité de leurs auteurs et détermine les peines. Elle comprend une partie générale et une partie spéciale.
  contrasts: [droit civil]
  related: [infraction, peine, code pénal]
- headword: code pénal
  domain: criminal
  minLevel: 3
  plain: Livre officiel qui rassemble les principaux actes interdits et les punitions prévues pour chacun.
  licence: Recueil officiel des règles générales de la répression et des principales incriminations. Adopté en 1992, l'actuel a remplacé celui de 1810 le 1er mars 1994.
  related: [droit pénal, incrimination]
- headword: incrimination
  domain: criminal
  minLevel: 5
  plain: Décision d'inscrire dans un texte qu'un comportement est désormais interdit et puni.
  licence: Acte par lequel la loi ou le règlement érige un comportement en infraction, en définissant ses éléments. Il doit être rédigé en termes clairs et précis.
  articles: [pen 111-2]
  contrasts: [dépénalisation]
  related: [élément légal, légalité des délits et des peines]
- headword: élément légal
  domain: criminal
  minLevel: 4
  plain: Texte qui doit interdire un acte, avant qu'il soit commis, pour qu'on puisse le punir.
  licence: Texte d'incrimination préalable sans lequel aucun fait n'est punissable. Une partie de la doctrine y voit un préalable à l'infraction plutôt que l'une de ses composantes.
  articles: [pen 111-3]
  contrasts: [élément matériel, élément moral]
  related: [incrimination, légalité des délits et des peines]
- headword: condition préalable
  domain: criminal
  minLevel: 6
  plain: Situation normale qui doit déjà exister pour qu'une infraction soit possible, comme un premier mariage pour la bigamie.
  licence: Situation en elle-même licite dans laquelle s'inscrit nécessairement l'acte incriminé, telle la remise de la chose dans l'abus de confiance. On la distingue des éléments constitutifs.
  related: [élément matériel, abus de confiance]
- headword: dol général
  domain: criminal
  minLevel: 5
  plain: Fait d'accomplir exprès un acte interdit, en sachant ce que l'on fait.
  licence: Conscience et volonté d'accomplir l'acte que la loi incrimine. Commun à toutes les infractions intentionnelles, il se déduit souvent des circonstances de fait.
  articles: [pen 121-3]
  contrasts: [dol spécial]
  related: [élément moral]
- headword: dol spécial
  domain: criminal
  minLevel: 5
  plain: Volonté d'obtenir un résultat précis, exigée en plus pour certaines infractions, comme la mort pour le meurtre.
  licence: Intention d'atteindre un résultat déterminé, que certaines incriminations exigent en plus de la volonté d'agir. Elle sépare par exemple le meurtre des violences mortelles.
  contrasts: [dol général]
  related: [élément moral, animus necandi]
- headword: dol éventuel
  domain: criminal
  minLevel: 6
  plain: Attitude de celui qui prend un risque en sachant qu'un malheur peut arriver, sans le souhaiter.
  licence: État d'esprit de l'agent qui envisage le dommage comme possible et agit néanmoins, sans le rechercher. Le droit français y voit une faute non intentionnelle aggravée.
  contrasts: [dol indéterminé]
  related: [faute délibérée, mise en danger d'autrui]
- headword: dol indéterminé
  domain: criminal
  minLevel: 6
  plain: Volonté de faire du mal à quelqu'un sans savoir exactement quelle sera la gravité du résultat.
  licence: Intention de causer un dommage dont l'agent n'a pas fixé l'ampleur ou la victime. Il est puni d'après le résultat effectivement produit, comme en matière de violences.
  contrasts: [dol éventuel]
  related: [violences volontaires, élément moral]
- headword: infraction praeterintentionnelle
  domain: criminal
  minLevel: 6
  plain: Acte interdit commis exprès, mais dont les conséquences vont plus loin que ce que son auteur voulait.
  licence: Fait volontaire dont le résultat dépasse celui que l'agent recherchait. La peine est en général intermédiaire entre celles de l'infraction intentionnelle et de l'imprudence.
  related: [coups mortels, dol indéterminé]
- headword: faute d'imprudence
  domain: criminal
  minLevel: 5
  plain: Manque d'attention ou de précaution qui cause un dommage que l'on ne voulait pas.
  licence: Manquement non intentionnel aux diligences normales, apprécié d'après les missions, compétences et moyens de l'agent. Sous sa forme simple, il suffit lorsque la causalité est directe.
  articles: [pen 121-3]
  related: [faute caractérisée, faute délibérée, homicide involontaire]
- headword: faute caractérisée
  domain: criminal
  minLevel: 5
  plain: Grosse négligence qui fait courir à autrui un danger sérieux dont on devait forcément se rendre compte.
  licence: Imprudence marquée exposant autrui à un risque très grave que l'agent ne pouvait ignorer. Issue de la loi du 10 juillet 2000, elle permet de condamner l'auteur indirect d'un dommage.
  articles: [pen 121-3]
  contrasts: [faute délibérée]
  related: [faute d'imprudence]
- headword: faute délibérée
  domain: criminal
  minLevel: 5
  plain: Choix conscient de ne pas respecter une règle précise de sécurité, sans vouloir pour autant l'accident.
  licence: Transgression manifestement volontaire d'une obligation particulière de prudence ou de sécurité édictée par un texte. Elle aggrave l'homicide et les blessures involontaires.
  articles: [pen 121-3]
  contrasts: [faute caractérisée]
  related: [mise en danger d'autrui, dol éventuel]
- headword: culpabilité
  domain: criminal
  minLevel: 3
  plain: Fait d'avoir réellement commis la faute dont on est accusé, ce que seul un juge peut déclarer.
  licence: Situation de celui qui a commis une infraction avec la faute, intentionnelle ou non, qu'elle requiert. Le juge la déclare avant de statuer sur la peine.
  related: [imputabilité, élément moral, présomption d'innocence]
- headword: imputabilité
  domain: criminal
  minLevel: 5
  plain: Possibilité de reprocher un acte à quelqu'un parce qu'il comprenait et voulait librement ce qu'il faisait.
  licence: Aptitude à répondre d'une infraction, qui suppose discernement et volonté libre au moment des faits. L'abolition du discernement et la contrainte l'excluent.
  related: [culpabilité, trouble mental, responsabilité pénale]
- headword: mobile
  domain: criminal
  minLevel: 3
  plain: Raison personnelle qui pousse quelqu'un à commettre un crime, comme la jalousie ou l'argent.
  licence: Motif intime qui a déterminé l'agent, distinct de l'intention. En principe indifférent à la qualification, il influe sur la peine et l'aggrave lorsqu'il est discriminatoire.
  contrasts: [dol général]
  related: [circonstance aggravante]
- headword: auteur
  domain: criminal
  minLevel: 3
  plain: Personne qui a commis elle-même un acte puni par la loi, ou qui a essayé.
  licence: Personne qui réalise elle-même les éléments constitutifs d'une infraction, ou qui tente de le faire lorsque la tentative est punissable.
  otherSenses: [{ domain: civil, text: "Personne de qui une autre, son ayant cause, tient un droit." }, { domain: business, text: "Créateur d'une œuvre de l'esprit, investi sur elle de droits moraux et patrimoniaux." }]
  articles: [pen 121-4]
  related: [co-auteur, complicité, délinquant]
- headword: co-auteur
  domain: criminal
  minLevel: 5
  plain: Personne qui commet un acte interdit avec une autre, en y jouant elle aussi un rôle principal.
  licence: Participant qui accomplit personnellement, de concert avec d'autres, les éléments constitutifs de l'infraction. Sa responsabilité est autonome, à la différence de celle du complice.
  variants: [coauteur]
  related: [auteur, complicité]
- headword: auteur moral
  domain: criminal
  minLevel: 6
  plain: Personne qui fait commettre un crime ou un délit par une autre, sans agir de ses mains.
  licence: Celui qui conçoit et fait exécuter une infraction sans l'accomplir matériellement. Il est en principe puni comme complice, sauf texte visant le fait de faire commettre.
  synonyms: [auteur intellectuel]
  related: [complicité, auteur]
- headword: délinquant
  domain: criminal
  minLevel: 2
  plain: Personne qui a fait quelque chose que la loi punit, par exemple un vol.
  licence: Auteur ou complice d'une infraction, envisagé comme sujet de la réaction pénale. Au sens étroit, le mot vise l'auteur d'un délit, par opposition au criminel.
  related: [auteur, délit]
- headword: infraction instantanée
  domain: criminal
  minLevel: 5
  plain: Acte interdit qui se réalise en un seul moment, comme un vol ou un meurtre.
  licence: Fait punissable qui se consomme en un trait de temps, même si ses effets durent. La prescription court en principe du jour de l'acte.
  contrasts: [infraction continue]
  related: [infraction]
- headword: infraction continue
  domain: criminal
  minLevel: 5
  plain: Acte interdit qui dure tant que son auteur n'y met pas fin, comme garder un objet volé.
  licence: Fait punissable dont l'exécution se prolonge par la volonté persistante de son auteur. La prescription ne court qu'à sa cessation, et la loi nouvelle entre-temps survenue s'applique.
  contrasts: [infraction instantanée]
  related: [recel, séquestration]
- headword: infraction d'habitude
  domain: criminal
  minLevel: 5
  plain: Comportement qui n'est puni que s'il est répété, comme le fait de jouer au médecin sans diplôme.
  licence: Fait punissable constitué par la répétition d'actes semblables dont chacun, isolé, échappe à la répression. Deux actes suffisent, et la prescription court du dernier.
  contrasts: [infraction complexe, récidive]
  related: [infraction]
- headword: infraction complexe
  domain: criminal
  minLevel: 5
  plain: Acte interdit composé de plusieurs étapes différentes, comme tromper quelqu'un puis recevoir son argent.
  licence: Fait punissable dont la consommation exige plusieurs actes de nature différente concourant à une même fin. L'escroquerie, faite de manœuvres puis d'une remise, en est le type.
  contrasts: [infraction d'habitude]
  related: [escroquerie]
- headword: infraction formelle
  domain: criminal
  minLevel: 5
  plain: Acte puni comme accompli même s'il n'atteint pas son but, par exemple faire boire un poison sans tuer.
  licence: Fait punissable consommé par le seul emploi du procédé incriminé, que le résultat recherché survienne ou non. L'empoisonnement en est l'exemple classique.
  contrasts: [infraction matérielle]
  related: [empoisonnement, infraction-obstacle]
- headword: infraction matérielle
  domain: criminal
  minLevel: 5
  plain: Acte interdit qui n'est complet que si le dommage se produit, comme la mort pour un meurtre.
  licence: Fait punissable qui n'est consommé que par la survenance du résultat dommageable. L'expression désigne aussi, dans un autre sens, celui qui se passe de la preuve d'une faute.
  contrasts: [infraction formelle]
  related: [tentative]
- headword: infraction-obstacle
  domain: criminal
  minLevel: 6
  plain: Comportement dangereux puni très tôt pour éviter un malheur plus grave, comme le port d'arme interdit.
  licence: Comportement incriminé à titre préventif parce qu'il est le prélude possible d'un fait plus grave. L'association de malfaiteurs et la conduite alcoolisée en relèvent.
  related: [infraction formelle, association de malfaiteurs]
- headword: infraction impossible
  domain: criminal
  minLevel: 5
  plain: Mauvais coup qui ne pouvait pas réussir, comme tirer sur un mort en le croyant vivant.
  licence: Entreprise délictueuse vouée à l'échec, à l'insu de l'agent, faute d'objet ou de moyens efficaces. Elle est punie comme une tentative, selon l'arrêt Perdereau de 1986.
  contrasts: [infraction putative]
  related: [tentative]
- headword: infraction putative
  domain: criminal
  minLevel: 6
  plain: Acte que son auteur croit interdit alors qu'aucune loi ne le punit.
  licence: Fait licite que l'agent accomplit en s'imaginant violer la loi pénale. Il reste impuni en vertu du principe de légalité, l'intention ne suffisant pas.
  contrasts: [infraction impossible]
  related: [élément légal]
- headword: infraction d'omission
  domain: criminal
  minLevel: 5
  plain: Faute punie qui consiste à ne rien faire alors que la loi ordonne d'agir.
  licence: Fait punissable consistant à s'abstenir d'un acte que la loi prescrit. Sans texte, l'inaction n'équivaut pas à l'action, comme l'illustre l'affaire de la séquestrée de Poitiers.
  contrasts: [infraction de commission]
  related: [non-assistance à personne en danger]
- headword: infraction de commission
  domain: criminal
  minLevel: 5
  plain: Faute punie qui consiste à faire un geste interdit, comme frapper ou voler.
  licence: Fait punissable consistant en un acte positif que la loi prohibe. La plupart des incriminations sont de ce type et ne peuvent résulter d'une simple abstention.
  contrasts: [infraction d'omission]
  related: [élément matériel]
- headword: infraction politique
  domain: criminal
  minLevel: 5
  plain: Crime ou délit dirigé contre l'État ou ses institutions, comme un complot contre la République.
  licence: Fait punissable qui, par son objet, atteint l'existence ou l'organisation des pouvoirs publics. L'extradition est en principe exclue et la détention criminelle y remplace la réclusion.
  related: [complot, trahison, extradition]
- headword: infraction de presse
  domain: criminal
  minLevel: 5
  plain: Abus de la liberté de s'exprimer en public, comme une insulte publiée dans un journal ou en ligne.
  licence: Abus de la liberté d'expression réprimé par la loi du 29 juillet 1881. Sa poursuite est très formaliste et se prescrit en principe par trois mois.
  related: [diffamation, injure, provocation à la haine]
- headword: acte préparatoire
  domain: criminal
  minLevel: 5
  plain: Geste fait en vue d'un mauvais coup, comme repérer les lieux, et qui n'est normalement pas encore puni.
  licence: Agissement encore équivoque par lequel l'agent réunit les moyens d'une infraction sans en entamer l'exécution. Il reste impuni, sauf incrimination autonome ou complicité.
  contrasts: [commencement d'exécution]
  related: [iter criminis, association de malfaiteurs]
- headword: commencement d'exécution
  domain: criminal
  minLevel: 5
  plain: Moment où l'on passe vraiment à l'action, à partir duquel un essai raté peut être puni.
  licence: Acte tendant directement et immédiatement à la consommation de l'infraction, accompli avec l'intention de la commettre. Il constitue la première condition de la tentative.
  articles: [pen 121-5]
  contrasts: [acte préparatoire]
  related: [tentative]
- headword: désistement volontaire
  domain: criminal
  minLevel: 5
  plain: Fait de renoncer de soi-même à un mauvais coup avant de l'avoir terminé, ce qui évite la punition.
  licence: Interruption spontanée de l'action par son auteur, avant la consommation de l'infraction. Elle exclut la tentative punissable, quel qu'en soit le motif, remords ou peur.
  articles: [pen 121-5]
  contrasts: [repentir actif]
  related: [tentative]
- headword: repentir actif
  domain: criminal
  minLevel: 5
  plain: Fait de réparer après coup le mal commis, par exemple en rendant l'objet volé.
  licence: Conduite de l'auteur qui répare les conséquences d'une infraction déjà consommée. Elle laisse subsister la responsabilité, mais peut peser sur le choix de la peine.
  contrasts: [désistement volontaire]
  related: [dispense de peine]
- headword: iter criminis
  kind: latin
  domain: criminal
  minLevel: 5
  plain: Suite des étapes qui mènent de la première idée d'un mauvais coup jusqu'à sa réalisation.
  licence: Cheminement allant de la pensée à la résolution, aux préparatifs, au commencement d'exécution puis à la consommation de l'infraction. La répression débute normalement à l'avant-dernière étape.
  related: [tentative, acte préparatoire]
- headword: animus necandi
  kind: latin
  domain: criminal
  minLevel: 5
  plain: Volonté de tuer, qui fait la différence entre un meurtre et des coups ayant mal tourné.
  licence: Intention de donner la mort, requise pour le meurtre. Les juges la déduisent notamment de l'arme employée et de la partie du corps visée.
  related: [dol spécial, meurtre]
- headword: emprunt de criminalité
  domain: criminal
  minLevel: 6
  plain: Idée que celui qui aide n'est punissable que si l'acte de la personne aidée est lui-même interdit.
  licence: Théorie selon laquelle l'acte du complice tire son caractère délictueux du fait principal. Celui-ci doit être punissable, sans que son auteur soit nécessairement puni.
  articles: [pen 121-6, pen 121-7]
  related: [complicité]
- headword: concours réel d'infractions
  domain: criminal
  minLevel: 5
  plain: Situation d'une personne qui commet plusieurs actes interdits avant d'avoir été définitivement jugée pour le premier.
  licence: Pluralité de faits punissables commis par une même personne sans être séparés par une condamnation définitive. Les peines de même nature sont plafonnées au maximum légal le plus élevé.
  articles: [pen 132-2, pen 132-3]
  contrasts: [concours idéal de qualifications, récidive]
  related: [non-cumul des peines]
- headword: concours idéal de qualifications
  domain: criminal
  minLevel: 6
  plain: Situation où un seul et même geste tombe sous le coup de plusieurs textes qui le punissent.
  licence: Hypothèse où un fait unique répond à plusieurs incriminations. Depuis un revirement de 2021, le cumul est admis, sauf notamment si l'une absorbe l'autre ou en est une forme spéciale.
  contrasts: [concours réel d'infractions]
  related: [non bis in idem]
- headword: réitération d'infractions
  domain: criminal
  minLevel: 6
  plain: Fait de recommencer à violer la loi après une condamnation, dans un cas qui n'est pas une récidive.
  licence: Commission d'un nouveau fait punissable après une condamnation définitive, hors des conditions de la récidive légale. Les peines s'additionnent alors sans plafond ni confusion.
  articles: [pen 132-16-7]
  contrasts: [récidive, concours réel d'infractions]
  related: [casier judiciaire]
- headword: préméditation
  domain: criminal
  minLevel: 3
  plain: Fait d'avoir décidé et préparé à l'avance le crime que l'on va commettre.
  licence: Projet arrêté, antérieur à l'action, de commettre une infraction déterminée. Cette circonstance transforme le meurtre en assassinat et aggrave les violences.
  articles: [pen 132-72]
  related: [assassinat, guet-apens, circonstance aggravante]
- headword: guet-apens
  domain: criminal
  minLevel: 4
  plain: Piège qui consiste à attendre sa victime dans un endroit choisi pour l'attaquer.
  licence: Circonstance aggravante tenant à ce que l'auteur a attendu sa victime un certain temps, en un lieu déterminé, afin de commettre l'infraction contre elle.
  articles: [pen 132-71-1]
  related: [préméditation, circonstance aggravante]
- headword: bande organisée
  domain: criminal
  minLevel: 4
  plain: Équipe structurée qui a préparé un mauvais coup, ce qui alourdit la peine une fois celui-ci commis.
  licence: Circonstance aggravante tenant à ce qu'une infraction a été préparée par un groupement structuré. Elle ouvre souvent l'application d'une procédure dérogatoire.
  articles: [pen 132-71]
  related: [association de malfaiteurs, criminalité organisée, circonstance aggravante]
- headword: effraction
  domain: criminal
  minLevel: 3
  plain: Fait de casser ou de forcer une porte, une fenêtre ou une serrure pour entrer.
  licence: Forcement ou destruction d'une fermeture ou d'une clôture, qui aggrave notamment le vol. L'usage de fausses clés ou de clés indûment obtenues y est assimilé.
  articles: [pen 132-73]
  related: [vol, circonstance aggravante]
- headword: arme par nature
  domain: criminal
  minLevel: 5
  plain: Objet fabriqué exprès pour tuer ou blesser, comme un pistolet ou un poignard.
  licence: Objet que sa conception même voue à tuer ou à blesser. La qualification ne dépend pas de l'usage qu'en fait son porteur.
  articles: [pen 132-75]
  contrasts: [arme par destination]
  related: [circonstance aggravante]
- headword: arme par destination
  domain: criminal
  minLevel: 4
  plain: Objet ordinaire, comme une bouteille ou une voiture, dont on se sert pour blesser ou menacer.
  licence: Objet conçu pour un autre usage mais employé, ou voué par son porteur, à tuer, blesser ou menacer. L'utilisation d'un animal est traitée de même.
  articles: [pen 132-75]
  contrasts: [arme par nature]
  related: [circonstance aggravante]
- headword: contrainte
  domain: criminal
  minLevel: 4
  plain: Force ou menace impossible à surmonter, qui oblige quelqu'un à commettre un acte interdit.
  licence: Cause de non-imputabilité tenant à une force physique ou morale irrésistible qui supprime la liberté de l'agent. La jurisprudence l'écarte en cas de faute antérieure.
  otherSenses: [{ domain: labour, text: "Titre qu'un organisme social délivre pour recouvrer des sommes dues et qui, faute d'opposition, produit les effets d'un jugement." }]
  articles: [pen 122-2]
  related: [irresponsabilité pénale, imputabilité, état de nécessité]
- headword: excuse de minorité
  domain: criminal
  minLevel: 4
  plain: Règle qui fait qu'un adolescent risque une peine moins lourde qu'un adulte pour le même acte.
  licence: Atténuation légale réduisant de moitié les peines privatives de liberté et d'amende encourues avant dix-huit ans. Elle peut exceptionnellement être écartée au-delà de seize ans.
  related: [mineur, mesure éducative judiciaire]
- headword: responsabilité pénale des personnes morales
  domain: criminal
  minLevel: 5
  plain: Possibilité de condamner une entreprise ou une association elle-même, et pas seulement ses dirigeants.
  licence: Obligation pour un groupement personnifié, hormis l'État, de répondre des infractions commises pour son compte par ses organes ou représentants. Elle n'exclut pas celle des individus.
  articles: [pen 121-2]
  related: [responsabilité pénale, personne morale]
- headword: territorialité de la loi pénale
  domain: criminal
  minLevel: 5
  plain: Règle selon laquelle tout acte interdit commis en France peut y être puni, même si l'auteur est étranger.
  licence: Principe soumettant au droit répressif français toute infraction dont un fait constitutif a lieu en France, quelle que soit la nationalité de l'auteur ou de la victime.
  articles: [pen 113-2]
  contrasts: [compétence personnelle active]
  related: [compétence universelle]
- headword: compétence personnelle active
  domain: criminal
  minLevel: 6
  plain: Pouvoir de juger en France un Français pour un acte grave qu'il a commis dans un autre pays.
  licence: Application de la loi pénale à des faits commis à l'étranger, en raison de la nationalité de leur auteur. Pour un délit, la double incrimination est en principe requise.
  articles: [pen 113-6]
  contrasts: [compétence personnelle passive]
  related: [double incrimination]
- headword: compétence personnelle passive
  domain: criminal
  minLevel: 6
  plain: Pouvoir de juger en France un acte commis dans un autre pays parce que la victime est française.
  licence: Application de la loi pénale à des faits commis à l'étranger, en raison de la nationalité de la victime. Elle couvre les crimes et les délits punis d'emprisonnement.
  articles: [pen 113-7]
  contrasts: [compétence personnelle active]
  related: [territorialité de la loi pénale]
- headword: ordre de la loi
  domain: criminal
  minLevel: 5
  plain: Situation où un acte normalement puni ne l'est pas, parce qu'un texte oblige à l'accomplir.
  licence: Fait justificatif couvrant l'acte qu'une disposition législative ou réglementaire prescrit d'accomplir. La simple autorisation donnée par un texte produit le même effet.
  articles: [pen 122-4]
  contrasts: [commandement de l'autorité légitime]
  related: [fait justificatif]
- headword: commandement de l'autorité légitime
  domain: criminal
  minLevel: 5
  plain: Excuse de celui qui a obéi à un responsable public, valable sauf si l'ordre était clairement illégal.
  licence: Fait justificatif couvrant l'exécution d'une instruction donnée par un supérieur public compétent, sauf illégalité manifeste. L'instruction d'un employeur privé ne justifie rien.
  articles: [pen 122-4]
  contrasts: [ordre de la loi]
  related: [fait justificatif, théorie des baïonnettes intelligentes]
- headword: théorie des baïonnettes intelligentes
  domain: criminal
  minLevel: 6
  plain: Idée qu'un soldat ou un fonctionnaire doit réfléchir et refuser d'obéir à un ordre illégal.
  licence: Doctrine imposant au subordonné d'apprécier la légalité des ordres reçus, par opposition à l'obéissance passive. Le droit français ne la retient qu'en cas d'illégalité manifeste.
  related: [commandement de l'autorité légitime]
- headword: consentement de la victime
  domain: criminal
  minLevel: 5
  plain: Accord donné par celui qui subit un acte interdit, et qui n'empêche normalement pas de punir l'auteur.
  licence: Acceptation de l'atteinte par celui qui la subit, en principe dépourvue d'effet justificatif. Elle n'écarte que les infractions supposant un acte imposé, comme le vol.
  related: [fait justificatif]
- headword: altération du discernement
  domain: criminal
  minLevel: 5
  plain: État d'une personne qui ne comprenait qu'en partie ses actes, et qui peut être punie moins sévèrement.
  licence: Diminution, sans suppression, de la lucidité de l'agent par un trouble psychique au moment des faits. La peine privative de liberté encourue est en principe réduite du tiers.
  articles: [pen 122-1]
  related: [trouble mental, imputabilité]
- headword: immunité familiale
  domain: criminal
  minLevel: 5
  plain: Règle qui empêche de poursuivre certains actes entre proches, comme un vol commis par un enfant chez ses parents.
  licence: Obstacle aux poursuites tiré d'un lien de parenté ou de mariage, notamment pour le vol. Il cède lorsque sont soustraits des documents indispensables ou des moyens de paiement.
  articles: [pen 311-12]
  related: [vol]
- headword: incapacité totale de travail
  acronym: ITT
  domain: criminal
  minLevel: 5
  plain: Nombre de jours pendant lesquels une victime est sérieusement gênée dans les gestes de la vie quotidienne.
  licence: Durée de la gêne notable subie par la victime dans ses actes courants, indépendamment de tout emploi. Ses seuils de huit jours et de trois mois commandent la qualification.
  articles: [pen 222-11, pen 222-19]
  related: [violences volontaires]
- headword: personne vulnérable
  domain: criminal
  minLevel: 4
  plain: Individu fragile à cause de son âge, d'une maladie ou d'un handicap, que la loi protège davantage.
  licence: Victime particulièrement fragile en raison de l'âge, de la maladie, d'une infirmité, d'une déficience ou d'une grossesse. Cet état, apparent ou connu de l'auteur, aggrave de nombreuses infractions.
  related: [abus de faiblesse, circonstance aggravante]
- headword: dépositaire de l'autorité publique
  domain: criminal
  minLevel: 5
  plain: Personne qui a reçu de l'État le pouvoir de décider ou de contraindre, comme un policier ou un maire.
  licence: Titulaire, par délégation de la puissance étatique, d'un pouvoir de décision ou de contrainte. Cette qualité aggrave certaines infractions, qu'il en soit l'auteur ou la victime.
  related: [outrage, rébellion]
- headword: dépénalisation
  domain: criminal
  minLevel: 4
  plain: Décision de ne plus faire punir par les tribunaux un comportement qui l'était jusque-là.
  licence: Retrait d'un comportement du champ de la répression, comme l'adultère en 1975. Le fait peut demeurer illicite et relever de sanctions civiles ou administratives.
  contrasts: [incrimination]
  related: [politique criminelle]
- headword: politique criminelle
  domain: criminal
  minLevel: 6
  plain: Ensemble des choix que fait un pays pour prévenir la délinquance et y répondre.
  licence: Ensemble des procédés, répressifs ou préventifs, par lesquels la société organise sa réponse à la délinquance. Elle déborde la seule conduite de l'action publique.
  related: [criminologie, dépénalisation]
- headword: défense sociale nouvelle
  domain: criminal
  minLevel: 6
  plain: Courant de pensée qui veut protéger la collectivité en aidant le condamné à retrouver sa place.
  licence: Doctrine humaniste exposée par Marc Ancel en 1954, qui ordonne la sanction à la réadaptation du délinquant, à partir de l'étude de sa personnalité.
  related: [individualisation des peines, réinsertion]
- headword: dangerosité
  domain: criminal
  minLevel: 5
  plain: Risque qu'une personne commette à l'avenir un acte grave, estimé notamment par des experts.
  licence: Probabilité qu'un individu commette une infraction à l'avenir. Mise en avant par les positivistes italiens, elle fonde les mesures de sûreté, comme la culpabilité fonde la peine.
  contrasts: [culpabilité]
  related: [mesure de sûreté]
- headword: chiffre noir
  domain: criminal
  minLevel: 5
  plain: Part des crimes et délits que la police ne connaît jamais, par exemple faute de plainte.
  licence: Écart entre la criminalité réelle et celle que connaissent les autorités. Les enquêtes de victimation et de délinquance autodéclarée servent à l'estimer.
  related: [criminologie]
- headword: prévention générale
  domain: criminal
  minLevel: 6
  plain: Effet d'une punition qui décourage tout le monde, par l'exemple, de violer la loi.
  licence: Fonction dissuasive que la menace et l'application de la peine exercent sur l'ensemble de la population. Beccaria la fait dépendre de la certitude du châtiment plus que de sa rigueur.
  related: [peine, politique criminelle]
- headword: criminologie
  domain: criminal
  minLevel: 4
  plain: Science qui cherche à comprendre pourquoi des gens violent la loi et comment la société réagit.
  licence: Étude pluridisciplinaire des causes de la délinquance, de ses auteurs et de la réaction sociale. Empirique, elle se distingue du droit pénal, discipline normative.
  related: [victimologie, politique criminelle]
- headword: victimologie
  domain: criminal
  minLevel: 5
  plain: Science qui étudie les personnes ayant subi un crime et la meilleure façon de les aider.
  licence: Étude des personnes atteintes par une infraction, de leurs rapports avec l'auteur, des conséquences qu'elles subissent et de leur prise en charge.
  related: [criminologie, justice restaurative]
- headword: justice restaurative
  domain: criminal
  minLevel: 4
  plain: Rencontres volontaires entre victimes et auteurs d'infractions, pour se parler et se reconstruire.
  licence: Démarche volontaire et confidentielle associant victime et auteur, avec un tiers formé, au règlement des suites d'une infraction reconnue. Elle complète le procès sans le remplacer.
  articles: [cpp 10-1]
  related: [victimologie, réinsertion]
- headword: nullum crimen, nulla poena sine lege
  kind: maxim
  domain: criminal
  minLevel: 5
  plain: On ne peut punir quelqu'un que si un texte interdisait déjà son acte et prévoyait la punition.
  licence: Ni infraction ni peine sans texte. Associée à Feuerbach, la formule résume le principe de légalité défendu par Beccaria et proclamé en 1789.
  articles: [pen 111-3, ddhc 8]
  related: [légalité des délits et des peines, élément légal, moneat lex priusquam feriat]
- headword: non bis in idem
  kind: maxim
  domain: criminal
  minLevel: 5
  plain: Personne ne peut être jugé ou puni deux fois pour les mêmes faits.
  licence: Pas deux fois pour la même chose. Un jugement pénal définitif interdit de nouvelles poursuites pour les mêmes faits, sans toujours exclure une sanction administrative ou disciplinaire.
  articles: [cpp 368]
  variants: [ne bis in idem]
  related: [autorité de la chose jugée]
- headword: in dubio pro reo
  kind: maxim
  domain: criminal
  minLevel: 5
  plain: Si le juge n'est pas sûr qu'une personne est coupable, il ne doit pas la condamner.
  licence: Le doute profite à la personne poursuivie. Corollaire de la présomption d'innocence, la règle impose la relaxe ou l'acquittement lorsque la preuve est insuffisante.
  articles: [cpp 304]
  related: [présomption d'innocence]
- headword: poenalia sunt restringenda
  kind: maxim
  domain: criminal
  minLevel: 6
  plain: Les textes qui punissent doivent être lus sans aller au-delà de ce qu'ils disent.
  licence: Les dispositions répressives s'entendent étroitement. L'adage interdit de les étendre par analogie, sans empêcher une lecture large des textes favorables au prévenu.
  articles: [pen 111-4]
  related: [interprétation stricte de la loi pénale, "odiosa sunt restringenda, favores ampliandi"]
- headword: nulla poena sine culpa
  kind: maxim
  domain: criminal
  minLevel: 6
  plain: On ne doit pas punir une personne à qui aucune faute ne peut être reprochée.
  licence: Pas de peine sans faute. Pour les crimes et les délits, la culpabilité ne peut résulter de la seule matérialité des faits.
  related: [élément moral, actus non facit reum nisi mens sit rea]
- headword: cogitationis poenam nemo patitur
  kind: maxim
  domain: criminal
  minLevel: 6
  plain: Personne ne peut être puni pour avoir seulement eu l'idée de faire le mal.
  licence: Nul n'est châtié pour sa seule pensée. Cette règle d'Ulpien fonde l'exigence d'un comportement extérieur et l'impunité de la simple résolution criminelle.
  related: [élément matériel, iter criminis]
- headword: necessitas non habet legem
  kind: maxim
  domain: criminal
  minLevel: 6
  plain: Face à un danger pressant, il peut être permis de faire ce qui est normalement interdit.
  licence: Le besoin extrême ne connaît pas de loi. D'origine canonique, l'adage justifie l'infraction proportionnée commise pour écarter un péril actuel ou imminent.
  articles: [pen 122-7]
  related: [état de nécessité]
- headword: vim vi repellere licet
  kind: maxim
  domain: criminal
  minLevel: 7
  plain: Celui qui est attaqué a le droit d'utiliser la force pour se protéger.
  licence: Il est permis de repousser la force par la force. Cette règle romaine, tenue pour naturelle, fonde la justification de la riposte immédiate et proportionnée.
  articles: [pen 122-5]
  related: [légitime défense]
- headword: nemo punitur pro alieno delicto
  kind: maxim
  domain: criminal
  minLevel: 7
  plain: On ne peut pas être condamné à une peine pour ce qu'un autre a fait.
  licence: Nul n'est châtié pour l'infraction d'autrui. L'adage exclut les peines collectives ou familiales, alors que le droit civil admet une responsabilité du fait d'autrui.
  articles: [pen 121-1]
  related: [personnalité des peines]
- headword: actus non facit reum nisi mens sit rea
  kind: maxim
  domain: criminal
  minLevel: 7
  plain: Un geste ne suffit pas à rendre coupable si l'esprit ne l'était pas aussi.
  licence: Le fait ne rend pas coupable sans un esprit coupable. La common law en tire la distinction de l'actus reus et de la mens rea.
  related: [élément moral, nulla poena sine culpa]
- headword: malitia supplet aetatem
  kind: maxim
  domain: criminal
  minLevel: 7
  plain: Selon une vieille règle, un enfant assez rusé pour mal agir pouvait être traité comme un plus grand.
  licence: La ruse supplée l'âge. L'ancien droit privait ainsi de l'indulgence due à la jeunesse l'enfant dont la conduite révélait un discernement précoce.
  related: [excuse de minorité]
- headword: major poena minorem absorbet
  kind: maxim
  domain: criminal
  minLevel: 7
  plain: Quand plusieurs punitions sont méritées, la plus lourde englobe les plus légères.
  licence: La sanction la plus forte englobe la plus faible. L'adage inspire le refus d'additionner sans limite les peines de même nature en cas de concours d'infractions.
  related: [non-cumul des peines, confusion des peines]
- headword: is fecit cui prodest
  kind: maxim
  domain: criminal
  minLevel: 7
  plain: Pour trouver le coupable, il faut chercher à qui le crime profite.
  licence: L'auteur est celui à qui le fait profite. Inspirée de Sénèque, la formule oriente l'enquête mais ne constitue ni une preuve ni une présomption légale.
  related: [mobile]
- headword: crimen extinguitur mortalitate
  kind: maxim
  domain: criminal
  minLevel: 7
  plain: Quand la personne soupçonnée meurt, on ne peut plus la juger ni la punir.
  licence: L'accusation s'éteint par le décès. La mort de la personne poursuivie met fin à l'action publique, mais la réparation peut être demandée à ses héritiers.
  articles: [cpp 6]
  related: [action publique, personnalité des peines]
- headword: nulla poena sine judicio
  kind: maxim
  domain: criminal
  minLevel: 7
  plain: Personne ne doit subir une punition sans avoir d'abord eu droit à un procès.
  licence: Pas de peine sans procès. Versant procédural de la légalité, l'adage réserve à un tribunal le prononcé de la sanction pénale.
  related: [procès équitable]
- headword: furiosi nulla voluntas est
  kind: maxim
  domain: criminal
  minLevel: 7
  plain: Une personne qui a perdu la raison n'est pas considérée comme voulant ce qu'elle fait.
  licence: Le dément n'a pas de vouloir. Cette règle romaine explique tant son irresponsabilité pénale que la nullité de ses actes ; il doit cependant aujourd'hui réparer les dommages causés.
  related: [trouble mental, insanité d'esprit]
- headword: in maleficiis voluntas spectatur, non exitus
  kind: maxim
  domain: criminal
  minLevel: 7
  plain: Pour juger un crime, on regarde ce que l'auteur voulait faire plutôt que ce qui est arrivé.
  licence: Dans les crimes, on considère l'intention et non le résultat. Tirée d'un rescrit d'Hadrien, la formule nourrit la conception subjective de la tentative.
  related: [tentative, infraction impossible]
- headword: odiosa sunt restringenda, favores ampliandi
  kind: maxim
  domain: criminal
  minLevel: 7
  plain: Il faut lire étroitement les règles sévères et généreusement celles qui accordent un avantage.
  licence: Les dispositions rigoureuses se restreignent, les dispositions bienveillantes s'étendent. Cette directive canonique explique que l'analogie soit admise seulement au profit de la personne poursuivie.
  related: [poenalia sunt restringenda, interprétation stricte de la loi pénale]
- headword: moneat lex priusquam feriat
  kind: maxim
  domain: criminal
  minLevel: 7
  plain: Les gens doivent être prévenus de ce qui est interdit avant de pouvoir être punis.
  licence: Que la loi avertisse avant de frapper. Attribuée à Francis Bacon, la formule exprime l'exigence de prévisibilité et la non-rétroactivité de la répression.
  related: [légalité des délits et des peines, "nullum crimen, nulla poena sine lege"]
- headword: versanti in re illicita imputantur omnia quae sequuntur ex delicto
  kind: maxim
  domain: criminal
  minLevel: 7
  plain: Celui qui se lance dans une action interdite répond de toutes ses suites, même imprévues.
  licence: Qui se livre à une activité défendue répond de tout ce qui en découle. Cette doctrine canonique laisse une trace dans les infractions aggravées par leur résultat.
  variants: [versari in re illicita]
  related: [infraction praeterintentionnelle]
