- headword: empoisonnement
  domain: criminal
  minLevel: 3
  plain: Crime qui consiste à faire prendre à quelqu'un un produit mortel pour le tuer.
  licence: Attentat à la vie commis au moyen de substances mortifères, consommé même si la victime survit. L'intention de tuer est exigée depuis l'affaire du sang contaminé.
  articles: [pen 221-5]
  contrasts: [administration de substances nuisibles]
  related: [infraction formelle]
- headword: administration de substances nuisibles
  domain: criminal
  minLevel: 6
  plain: Fait de faire prendre exprès à quelqu'un un produit qui abîme sa santé, sans vouloir le tuer.
  licence: Atteinte volontaire à l'intégrité physique ou psychique d'autrui au moyen d'un produit nocif, sans intention homicide. Elle est punie comme les violences, selon son résultat.
  articles: [pen 222-15]
  contrasts: [empoisonnement]
  related: [violences volontaires, soumission chimique]
- headword: soumission chimique
  domain: criminal
  minLevel: 4
  plain: Fait de droguer une personne sans qu'elle le sache pour abuser d'elle ou la voler.
  licence: Administration d'un produit psychoactif à une personne, à son insu ou sous la menace, pour commettre une infraction. En matière sexuelle, elle est un délit autonome et une circonstance aggravante.
  articles: [pen 222-30-1]
  related: [administration de substances nuisibles]
- headword: torture
  domain: criminal
  minLevel: 3
  plain: Fait d'infliger exprès de terribles souffrances à quelqu'un, par exemple pour le faire parler.
  licence: Infliction intentionnelle de souffrances aiguës, physiques ou mentales. Crime en droit français quel qu'en soit l'auteur, elle fait l'objet d'une prohibition internationale absolue.
  articles: [pen 222-1, cedh 3]
  related: [traitement inhumain ou dégradant]
- headword: coups mortels
  domain: criminal
  minLevel: 5
  plain: Violences faites exprès, qui tuent la victime alors que l'agresseur ne voulait pas aller jusque-là.
  licence: Violences volontaires ayant causé le décès de la victime sans intention de tuer. Ce crime fait encourir quinze ans de réclusion, hors circonstance aggravante.
  articles: [pen 222-7]
  contrasts: [meurtre, homicide involontaire]
  related: [infraction praeterintentionnelle, violences volontaires]
- headword: homicide routier
  domain: criminal
  minLevel: 4
  plain: Fait de tuer quelqu'un sans le vouloir en conduisant, par exemple, ivre ou drogué.
  licence: Délit du conducteur qui cause involontairement la mort d'autrui dans une circonstance telle que l'alcool, les stupéfiants ou le défaut de permis. Cette qualification date de 2025.
  articles: [pen 221-18]
  related: [homicide involontaire]
- headword: parricide
  domain: criminal
  minLevel: 4
  plain: Fait de tuer volontairement son père, sa mère ou l'un de ses grands-parents.
  licence: Meurtre d'un ascendant. Crime distinct dans le code de 1810, il constitue depuis 1994 un meurtre aggravé, passible de la réclusion à perpétuité.
  articles: [pen 221-4]
  contrasts: [infanticide]
  related: [meurtre]
- headword: infanticide
  domain: criminal
  minLevel: 4
  plain: Fait de tuer volontairement un bébé qui vient de naître ou, plus largement, un jeune mineur.
  licence: Meurtre d'un nouveau-né, incriminé à part jusqu'en 1994. Il relève aujourd'hui du meurtre aggravé commis sur un mineur de quinze ans.
  articles: [pen 221-4]
  contrasts: [parricide]
  related: [meurtre]
- headword: féminicide
  domain: criminal
  minLevel: 4
  plain: Meurtre d'une femme parce qu'elle est une femme, souvent commis par son compagnon ou son ancien compagnon.
  licence: Meurtre d'une femme en raison de son sexe ou dans un contexte conjugal. Le code pénal le saisit par des circonstances aggravantes, sans en faire une qualification distincte.
  articles: [pen 221-4, pen 132-77]
  related: [meurtre, violence conjugale]
- headword: violence conjugale
  domain: criminal
  minLevel: 3
  plain: Coups, menaces ou humiliations qu'une personne fait subir à celle avec qui elle est ou était en couple.
  licence: Atteinte physique, psychologique ou sexuelle commise par l'époux, le partenaire ou le concubin, actuel ou ancien. Ce lien aggrave la peine même sans cohabitation.
  articles: [pen 132-80]
  related: [ordonnance de protection, violences volontaires, contrôle coercitif]
- headword: contrôle coercitif
  domain: criminal
  minLevel: 6
  plain: Domination d'un partenaire par la surveillance, l'isolement et les interdictions, qui le prive peu à peu de liberté.
  licence: Schéma de conduites répétées de surveillance, d'isolement et d'intimidation visant à assujettir son partenaire. Théorisée par Evan Stark, la notion sert aux juges à analyser les violences conjugales.
  related: [violence conjugale, harcèlement moral]
- headword: menace
  domain: criminal
  minLevel: 2
  plain: Parole, geste ou message qui annonce à quelqu'un qu'on va lui faire du mal.
  licence: Annonce, destinée à intimider, d'un crime ou d'un délit contre autrui. Elle est un délit lorsqu'elle est réitérée, matérialisée ou assortie de l'ordre de remplir une condition.
  articles: [pen 222-17, pen 222-18]
  related: [chantage, extorsion]
- headword: harcèlement scolaire
  domain: criminal
  minLevel: 2
  plain: Moqueries, insultes ou coups répétés contre un élève, qui lui rendent la vie très difficile.
  licence: Propos ou comportements répétés dégradant les conditions de vie d'un élève, commis par une personne qui étudie ou travaille dans son établissement. Ce délit autonome date de 2022.
  articles: [pen 222-33-2-3]
  related: [harcèlement moral, cyberharcèlement]
- headword: cyberharcèlement
  domain: criminal
  minLevel: 2
  plain: Fait de s'acharner sur quelqu'un par des messages blessants, sur Internet ou par téléphone.
  licence: Agissements hostiles répétés commis en ligne ou par un support numérique, ce qui aggrave la peine. Un seul message suffit s'il s'inscrit sciemment dans une attaque collective.
  articles: [pen 222-33-2-2]
  related: [harcèlement moral, harcèlement scolaire]
- headword: harcèlement sexuel
  domain: criminal
  minLevel: 4
  plain: Fait d'imposer à quelqu'un, de façon répétée, des avances ou des remarques déplacées sur son intimité.
  licence: Délit consistant à imposer de façon répétée des propos ou comportements sexistes ou à connotation sexuelle, dégradants ou intimidants. Une pression grave, même unique, pour obtenir des faveurs y est assimilée.
  articles: [pen 222-33]
  related: [outrage sexiste, harcèlement moral]
- headword: outrage sexiste
  domain: criminal
  minLevel: 4
  plain: Remarque ou geste humiliant lié au sexe d'une personne, par exemple dans la rue, puni dès la première fois.
  licence: Propos ou comportement dégradant ou intimidant lié au sexe, imposé à autrui sans qu'une répétition soit requise. Cette contravention devient un délit en présence de circonstances aggravantes.
  articles: [pen 222-33-1-1]
  variants: [outrage sexiste et sexuel]
  related: [harcèlement sexuel]
- headword: atteinte sexuelle
  domain: criminal
  minLevel: 5
  isRestricted: true
  plain: Contact intime d'un adulte avec un enfant, puni même sans force ni menace.
  licence: Délit du majeur qui a un contact de nature sexuelle avec un mineur de quinze ans, hors les cas de viol ou d'agression. Son domaine est résiduel depuis 2021.
  articles: [pen 227-25]
  related: [agression sexuelle, corruption de mineur]
- headword: corruption de mineur
  domain: criminal
  minLevel: 5
  isRestricted: true
  plain: Fait de chercher à pervertir la sexualité d'un enfant, par exemple en le faisant assister à des scènes sexuelles.
  licence: Délit consistant à favoriser ou tenter de favoriser la dépravation sexuelle d'une personne de moins de dix-huit ans. Aucun contact physique n'est nécessaire.
  articles: [pen 227-22]
  related: [atteinte sexuelle]
- headword: inceste
  domain: criminal
  minLevel: 4
  isRestricted: true
  plain: Relation sexuelle entre membres proches d'une même famille, sévèrement punie lorsqu'elle est imposée ou vise un enfant.
  licence: Rapport sexuel entre proches parents ou alliés. Le droit pénal en fait une qualification des viols et agressions commis dans la famille ; le droit civil, un empêchement à mariage.
  articles: [pen 222-22-3, civ 161]
  related: [viol, empêchement à mariage]
- headword: exhibition sexuelle
  domain: criminal
  minLevel: 4
  isRestricted: true
  plain: Fait d'imposer la vue de ses parties intimes à d'autres personnes dans un lieu visible du public.
  licence: Délit consistant à imposer à la vue d'autrui sa nudité ou un acte obscène dans un lieu accessible aux regards du public. Il a remplacé l'outrage public à la pudeur.
  articles: [pen 222-32]
  related: [agression sexuelle]
- headword: proxénétisme
  domain: criminal
  minLevel: 4
  isRestricted: true
  plain: Fait d'organiser la prostitution d'une autre personne ou d'en tirer de l'argent.
  licence: Infraction consistant à aider, protéger ou provoquer la prostitution d'autrui, ou à en tirer profit. Le consentement de la personne prostituée est indifférent.
  articles: [pen 225-5]
  related: [traite des êtres humains]
- headword: traite des êtres humains
  domain: criminal
  minLevel: 4
  plain: Fait de recruter, déplacer ou héberger des personnes, par la force ou la ruse, pour les exploiter.
  licence: Recrutement, transport ou accueil d'une personne en vue de son exploitation, par contrainte, tromperie, abus ou contre rémunération. Aucun de ces moyens n'est exigé si elle est mineure.
  articles: [pen 225-4-1]
  related: [esclavage, travail forcé]
- headword: esclavage
  domain: criminal
  minLevel: 2
  plain: Situation d'une personne traitée comme un objet qui appartient à un maître, ce qui est un crime.
  licence: Condition d'une personne sur laquelle s'exercent les attributs du droit de propriété. Aboli en France en 1848, il est spécialement incriminé depuis 2013.
  articles: [cedh 4]
  related: [traite des êtres humains, travail forcé]
- headword: travail forcé
  domain: criminal
  minLevel: 3
  plain: Fait d'obliger quelqu'un, par des coups ou des menaces, à accomplir des tâches sans vrai salaire.
  licence: Délit consistant à contraindre une personne, par violence ou menace, à une activité non rétribuée ou rétribuée sans rapport avec son importance.
  articles: [pen 225-14-1, cedh 4]
  related: [esclavage, traite des êtres humains]
- headword: génocide
  domain: criminal
  minLevel: 3
  plain: Crime qui vise à faire disparaître tout un peuple ou un groupe, en raison de son origine ou de sa religion.
  licence: Crime commis pour anéantir tout ou partie d'un groupe humain, visé en raison de sa nationalité, de son ethnie, de sa prétendue race ou de sa religion. Nommé par Raphael Lemkin, il fait l'objet d'une convention de 1948 et est imprescriptible.
  articles: [pen 211-1]
  related: [crime contre l'humanité]
- headword: crime de guerre
  domain: criminal
  minLevel: 3
  plain: Acte gravement interdit même pendant un conflit, comme tuer des prisonniers ou bombarder exprès des civils.
  licence: Violation grave du droit humanitaire commise lors d'un conflit armé et en lien avec lui. Imprescriptible devant la Cour pénale internationale, elle se prescrit en droit français.
  articles: [pen 461-1]
  related: [crime contre l'humanité, conventions de Genève]
- headword: enlèvement
  domain: criminal
  minLevel: 3
  plain: Fait d'emmener une personne contre son gré, par la force ou par la ruse.
  licence: Fait de s'emparer d'une personne et de la déplacer contre sa volonté, sans ordre de l'autorité ni permission de la loi. Ce crime fait encourir vingt ans de réclusion.
  articles: [pen 224-1]
  related: [séquestration, prise d'otage]
- headword: séquestration
  domain: criminal
  minLevel: 4
  plain: Fait de garder quelqu'un enfermé contre sa volonté, sans en avoir le droit.
  licence: Rétention illégale d'une personne en un lieu qu'elle ne peut quitter. Ce crime continu devient en principe un délit si elle est libérée volontairement avant le septième jour accompli.
  articles: [pen 224-1]
  related: [enlèvement, prise d'otage]
- headword: prise d'otage
  domain: criminal
  minLevel: 3
  plain: Fait de retenir une personne prisonnière pour obtenir quelque chose en échange, comme une rançon.
  licence: Enlèvement ou séquestration aggravés par le but de faciliter une infraction, d'assurer une fuite ou d'obtenir l'exécution d'une condition. Trente ans de réclusion sont encourus.
  articles: [pen 224-4]
  related: [séquestration, enlèvement]
- headword: discrimination
  domain: criminal
  minLevel: 2
  plain: Fait de traiter quelqu'un moins bien à cause de son origine, de sa religion ou de son handicap, par exemple.
  licence: Différence de traitement fondée sur un critère prohibé par la loi. Elle est un délit lorsqu'elle consiste notamment à refuser un bien, un service ou une embauche.
  articles: [pen 225-1, pen 225-2]
  related: [principe d'égalité]
- headword: non-assistance à personne en danger
  domain: criminal
  minLevel: 3
  plain: Fait de ne pas aider quelqu'un en grand péril, ni appeler les secours, alors qu'on le pouvait sans risque.
  licence: Abstention volontaire de secourir celui que menace un péril grave et imminent, alors qu'on pouvait agir ou alerter sans risque. L'inefficacité probable de l'aide n'excuse pas.
  articles: [pen 223-6]
  synonyms: [omission de porter secours]
  related: [infraction d'omission]
- headword: provocation au suicide
  domain: criminal
  minLevel: 5
  plain: Fait de pousser quelqu'un à mettre fin à ses jours, puni s'il passe à l'acte.
  licence: Délit consistant à inciter autrui à se donner la mort, punissable lorsque l'incitation a été suivie d'un passage à l'acte, même manqué. Il a été créé en 1987.
  articles: [pen 223-13]
  related: [harcèlement moral]
- headword: abus de faiblesse
  domain: criminal
  minLevel: 4
  plain: Fait de profiter d'une personne fragile, par exemple très âgée, pour lui faire faire quelque chose qui lui nuit.
  licence: Exploitation frauduleuse de l'ignorance ou de la fragilité d'un mineur ou d'une personne vulnérable, pour l'amener à un acte ou une abstention gravement préjudiciables.
  articles: [pen 223-15-2]
  contrasts: [abus de confiance]
  related: [personne vulnérable]
- headword: bizutage
  domain: criminal
  minLevel: 3
  plain: Épreuves humiliantes imposées aux nouveaux d'une école ou d'un club, interdites même s'ils sont d'accord.
  licence: Délit consistant à faire subir ou commettre à autrui, même consentant, des actes humiliants lors de réunions liées aux milieux scolaire, sportif ou socio-éducatif.
  articles: [pen 225-16-1]
  related: [harcèlement scolaire]
- headword: non-représentation d'enfant
  domain: criminal
  minLevel: 5
  plain: Refus de confier un mineur au parent qui a le droit de l'avoir, par exemple pour le week-end.
  licence: Délit consistant à refuser indûment de remettre un mineur à celui qui est en droit de le réclamer. La résistance du mineur n'excuse qu'en des circonstances exceptionnelles.
  articles: [pen 227-5]
  contrasts: [soustraction de mineur]
  related: [droit de visite et d'hébergement]
- headword: soustraction de mineur
  domain: criminal
  minLevel: 5
  plain: Fait d'emmener un enfant loin de ceux qui en ont la garde, même quand on est son parent.
  licence: Délit consistant à déplacer un enfant pour le retirer à ses parents ou à ceux qui en ont légalement la charge. La peine est plus lourde si l'auteur n'est pas un ascendant.
  articles: [pen 227-7, pen 227-8]
  contrasts: [non-représentation d'enfant]
  related: [déplacement illicite d'enfant, enlèvement]
- headword: abandon de famille
  domain: criminal
  minLevel: 5
  plain: Délit de celui qui ne paie pas, pendant plus de deux mois, la pension qu'il doit à un proche.
  licence: Délit consistant à rester volontairement plus de deux mois sans acquitter intégralement une pension ou une prestation due à un proche en vertu d'un titre exécutoire.
  articles: [pen 227-3]
  related: [pension alimentaire]
- headword: injure
  domain: criminal
  minLevel: 3
  plain: Parole ou écrit blessant qui rabaisse quelqu'un sans l'accuser d'un fait précis.
  licence: Expression outrageante ou méprisante qui n'impute aucun fait déterminé. Publique, elle est un délit de presse, plus sévèrement puni lorsqu'elle a un caractère discriminatoire.
  contrasts: [diffamation]
  related: [infraction de presse, outrage]
- headword: exception de vérité
  domain: criminal
  minLevel: 6
  plain: Défense de celui qui, poursuivi pour avoir sali une réputation, prouve que ses accusations étaient exactes.
  licence: Moyen justifiant le prévenu de diffamation qui rapporte la preuve complète des faits imputés. Il est en principe exclu lorsque ceux-ci touchent la vie privée.
  synonyms: [exceptio veritatis]
  related: [diffamation]
- headword: provocation à la haine
  domain: criminal
  minLevel: 4
  plain: Fait de pousser les gens à détester ou rejeter des personnes à cause de leur origine ou de leur religion.
  licence: Exhortation à l'hostilité, à la violence ou à la discrimination envers des personnes, en raison notamment de leur origine, religion, sexe ou handicap. Publique, elle est un délit de presse.
  related: [infraction de presse, discrimination]
- headword: négationnisme
  domain: criminal
  minLevel: 4
  plain: Fait de prétendre qu'un génocide, en particulier celui des Juifs, n'a pas eu lieu.
  licence: Contestation publique de l'existence de crimes contre l'humanité judiciairement constatés. La loi Gayssot de 1990 en a fait un délit de presse, élargi en 2017.
  related: [infraction de presse, crime contre l'humanité]
- headword: dénonciation calomnieuse
  domain: criminal
  minLevel: 5
  plain: Fait d'accuser quelqu'un auprès de la police ou de son patron en sachant que c'est faux.
  licence: Délit consistant à signaler à une autorité ou à un employeur, contre une personne déterminée, un fait passible de sanction que l'on sait inexact.
  articles: [pen 226-10]
  related: [diffamation, faux témoignage]
- headword: usurpation d'identité
  domain: criminal
  minLevel: 3
  plain: Fait de se faire passer pour une autre personne, par exemple en créant un faux profil à son nom.
  licence: Délit consistant à se faire passer pour un tiers ou à user de ses données afin de troubler sa tranquillité ou de nuire à son honneur, y compris en ligne.
  articles: [pen 226-4-1]
  contrasts: [usurpation de titre]
  related: [hameçonnage]
- headword: violation de domicile
  domain: criminal
  minLevel: 3
  plain: Fait d'entrer chez quelqu'un par la force ou la ruse, sans son accord.
  licence: Délit consistant à s'introduire chez autrui par manœuvres, menaces, voies de fait ou contrainte, ou à s'y maintenir ensuite, hors des cas permis par la loi.
  articles: [pen 226-4]
  related: [vie privée, effraction]
- headword: violation de sépulture
  domain: criminal
  minLevel: 5
  plain: Fait d'ouvrir sans droit, d'abîmer ou de salir une tombe, au mépris du respect dû aux morts.
  licence: Délit consistant à porter atteinte, par tout moyen, à un tombeau, une urne cinéraire ou un monument aux morts. L'atteinte au cadavre aggrave la peine.
  articles: [pen 225-17]
  related: [dégradation de biens]
